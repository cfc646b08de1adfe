import { z } from 'zod';

import { timestampSchema } from '../schemas';

export const STAR_ACTIONS = [
  'add_book',
  'finish_book',
  'send_message',
  'join_room',
  'attend_event',
  'host_event',
] as const;
export type StarAction = (typeof STAR_ACTIONS)[number];

export const STAR_POINTS: Record<StarAction, number> = {
  add_book: 1,
  finish_book: 5,
  send_message: 1,
  join_room: 2,
  attend_event: 10,
  host_event: 15,
};

export const MAX_MESSAGE_STARS_PER_DAY = 10;

export const starEventSchema = z.object({
  id: z.string(),
  userId: z.string(),
  action: z.enum(STAR_ACTIONS),
  points: z.number().int().positive(),
  targetId: z.string(),
  /** The book title, room name or event title that the star history shows. */
  targetTitle: z.string(),
  createdAt: timestampSchema,
});
export type StarEvent = z.infer<typeof starEventSchema>;

/** The id derives from its inputs, so a repeated award addresses the same document. */
export function getStarEventId(userId: string, action: StarAction, targetId: string): string {
  return `${userId}_${action}_${targetId}`;
}

export function formatUtcDate(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}
