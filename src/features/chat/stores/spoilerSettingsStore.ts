import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { memoizePerRoom } from './memoizePerRoom';

const spoilerSettingsSchema = z.object({
  showsAllMessages: z.boolean(),
  /** Null until the user chooses; `isProgressSharedByDefault` applies until then. */
  sharesProgress: z.boolean().nullable(),
});
type SpoilerSettings = z.infer<typeof spoilerSettingsSchema>;

export const getSpoilerSettingsStore = memoizePerRoom((session, roomId) =>
  createPersistedStore(
    session.storage.data,
    `chat/spoilerSettings/${roomId}`,
    spoilerSettingsSchema,
    {
      showsAllMessages: false,
      sharesProgress: null,
    },
  ),
);

/** True once the user has sent a message with their progress, in any room. */
export const getHasSharedProgressStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.data, 'chat/hasSharedProgress', z.boolean(), false),
);

export function updateSpoilerSettings(
  session: Session,
  roomId: string,
  changes: Partial<SpoilerSettings>,
): void {
  getSpoilerSettingsStore(session, roomId)
    .getState()
    .updateValue((settings) => ({ ...settings, ...changes }));
}
