import { z } from 'zod';

import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';

const draftSchema = z.object({ body: z.string(), replyToId: z.string().nullable() });
type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { body: '', replyToId: null };

export const getDraftStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(session.storage.data, `chat/drafts/${roomId}`, draftSchema, EMPTY_DRAFT),
);

export function updateDraft(session: Session, roomId: string, changes: Partial<Draft>): void {
  getDraftStore(session, roomId)
    .getState()
    .updateValue((draft) => ({ ...draft, ...changes }));
}
