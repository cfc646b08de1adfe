import type { MessagePosition } from '@inkgrove/domain';
import { z } from 'zod';

import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';
import { sendMessage } from './messageQueue';

export const DRAFT_KEY_PREFIX = 'chat/drafts/';

const draftSchema = z.object({
  body: z.string(),
  replyToId: z.string().nullable(),
  isSpoiler: z.boolean().default(false),
});
type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { body: '', replyToId: null, isSpoiler: false };

export const getDraftStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(session.storage.data, DRAFT_KEY_PREFIX + roomId, draftSchema, EMPTY_DRAFT),
);

export function updateDraft(session: Session, roomId: string, changes: Partial<Draft>): void {
  getDraftStore(session, roomId)
    .getState()
    .updateValue((draft) => ({ ...draft, ...changes }));
}

/** Moves the room's draft to the outbox. The draft is restored when the outbox cannot store it. */
export async function submitDraft(
  session: Session,
  roomId: string,
  position: MessagePosition,
): Promise<void> {
  const draft = getDraftStore(session, roomId).getState().value;
  // A second tap can arrive before the send button has been disabled.
  if (draft.body === '') {
    return;
  }

  updateDraft(session, roomId, EMPTY_DRAFT);
  try {
    await sendMessage(session, { ...draft, ...position, roomId });
  } catch (error) {
    updateDraft(session, roomId, draft);
    throw error;
  }
}
