import { z } from 'zod';

import { timestampSchema } from '../schemas';
import { moderationCaseSchema } from './moderationCase';
import type { ReportTarget } from './reportTarget';

export const resolutionSchema = z.enum(['hide', 'dismiss', 'suspend']);
export type Resolution = z.infer<typeof resolutionSchema>;

/** A moderator's change of a book. It is logged without a report, and has no undo. */
const bookEditActionSchema = z.enum(['merge', 'correct']);
export type BookEditAction = z.infer<typeof bookEditActionSchema>;

export const moderationActionSchema = z.object({
  id: z.string(),
  resolution: z.union([resolutionSchema, bookEditActionSchema]),
  /** The case as it was when resolved; an undo reopens it. */
  moderationCase: moderationCaseSchema,
  moderatorId: z.string(),
  moderatorHandle: z.string(),
  suspendedUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
  undoneAt: timestampSchema.nullable(),
  undoneByHandle: z.string().nullable(),
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;

export function isBookEditAction({ resolution }: ModerationAction): boolean {
  return bookEditActionSchema.safeParse(resolution).success;
}

/** A suspension also hides the reported content, but does not reset a handle. */
export function hidesTarget(
  resolution: ModerationAction['resolution'],
  target: ReportTarget,
): boolean {
  return resolution === 'hide' || (resolution === 'suspend' && target.type !== 'user');
}
