import { z } from 'zod';

import { timestampSchema } from '../schemas';
import { moderationCaseSchema } from './moderationCase';
import type { ReportTarget } from './reportTarget';

export const resolutionSchema = z.enum(['hide', 'dismiss', 'suspend']);
export type Resolution = z.infer<typeof resolutionSchema>;

export const moderationActionSchema = z.object({
  id: z.string(),
  resolution: resolutionSchema,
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

/** A suspension also hides the reported content, but does not reset a handle. */
export function hidesTarget(resolution: Resolution, target: ReportTarget): boolean {
  return resolution === 'hide' || (resolution === 'suspend' && target.type !== 'user');
}
