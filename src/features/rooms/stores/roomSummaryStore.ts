import { type Room, roomSchema } from '@inkgrove/domain';
import { z } from 'zod';

import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { messageHeaderSchema } from '../api/messageHeaders';
import { getMembershipStore } from './membershipStore';

const roomSummarySchema = z.object({
  /** Null when the room no longer exists. */
  room: roomSchema.nullish(),
  /** Newest first. */
  latestHeaders: z.array(messageHeaderSchema).optional(),
  /** The server's count, which applies when all of `latestHeaders` are past the read position. */
  totalUnreadCount: z.number().optional(),
});
export type RoomSummary = z.infer<typeof roomSummarySchema>;

/** The document and the latest messages of each joined room, by room id. `syncJoinedRooms` fills it. */
export const getRoomSummaryStore = memoizePerSession((session) =>
  createPersistedStore(session.storage.cache, 'rooms/summaries', z.record(roomSummarySchema), {}),
);

export function updateSummary(session: Session, roomId: string, changes: RoomSummary): void {
  getRoomSummaryStore(session)
    .getState()
    .updateValue((summaries) => ({
      ...summaries,
      [roomId]: { ...summaries[roomId], ...changes },
    }));
}

export function removeSummary(session: Session, roomId: string): void {
  getRoomSummaryStore(session)
    .getState()
    .updateValue((summaries) =>
      Object.fromEntries(Object.entries(summaries).filter(([id]) => id !== roomId)),
    );
}

/** Caches `room` with the membership, so that a room joined offline is listed at once. */
export async function joinRoom(session: Session, room: Room): Promise<void> {
  await getMembershipStore(session).getState().joinRoom(room.id);
  updateSummary(session, room.id, { room });
}
