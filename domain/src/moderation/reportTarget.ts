import { z } from 'zod';

import { documentIdSchema } from '../schemas';

export const REPORT_TARGET_TYPES = [
  'message',
  'user',
  'event',
  'book',
  'entry',
  'review',
  'club',
] as const;

export const messageReferenceSchema = z.object({ id: documentIdSchema, roomId: documentIdSchema });
export type MessageReference = z.infer<typeof messageReferenceSchema>;

/**
 * For an `entry` and a `review`, `id` is the list entry's id. An `entry` stands for the title and
 * author that it embeds, which for an imported book are stored nowhere else.
 */
export const reportTargetSchema = z.union([
  messageReferenceSchema.extend({ type: z.literal('message') }),
  z.object({ type: z.enum(REPORT_TARGET_TYPES).exclude(['message']), id: documentIdSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** A target, and for a user the message that they are reported from. */
export type ReportSubject = ReportTarget & { sourceMessage?: MessageReference };
