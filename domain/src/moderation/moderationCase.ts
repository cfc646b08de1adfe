import { z } from 'zod';

import { countSchema, timestampSchema } from '../schemas';
import { REPORT_REASONS, reportFormSchema } from './reportForm';
import { type ReportTarget, reportTargetSchema } from './reportTarget';

export const AUTO_HIDE_REPORT_COUNT = 3;
export const SUSPENSION_DAYS = 7;
export const MODERATION_RETENTION_DAYS = 180;

/** The server's copy of a target, which later edits and deletions do not change. */
const reportedContentSchema = z.object({
  /** Null when the author's account was already deleted. */
  authorId: z.string().nullable(),
  authorHandle: z.string(),
  authorLevel: z.number().nullable(),
  /** The room name, or the event or book title. */
  title: z.string().nullable(),
  text: z.string(),
  /** Set for a message. */
  sentAt: timestampSchema.nullable(),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

export const reportSchema = reportFormSchema.extend({
  id: z.string(),
  reporterId: z.string(),
  caseId: z.string(),
  content: reportedContentSchema,
  status: z.enum(['open', 'actioned', 'dismissed']),
});
export type Report = z.infer<typeof reportSchema>;

/** The open reports about one target. It exists only while there is one. */
export const moderationCaseSchema = z.object({
  id: z.string(),
  target: reportTargetSchema,
  content: reportedContentSchema,
  reasonCounts: z.record(z.enum(REPORT_REASONS), countSchema),
  createdAt: timestampSchema,
});
export type ModerationCase = z.infer<typeof moderationCaseSchema>;

export function getModerationCaseId(target: ReportTarget): string {
  return target.type === 'message'
    ? `message_${target.roomId}_${target.id}`
    : `${target.type}_${target.id}`;
}

function countReports({ reasonCounts }: ModerationCase): number {
  return Object.values(reasonCounts).reduce((sum, count) => sum + count, 0);
}

export function isAutoHidden(moderationCase: ModerationCase): boolean {
  return (
    moderationCase.target.type === 'message' &&
    countReports(moderationCase) >= AUTO_HIDE_REPORT_COUNT
  );
}

/** The queue shows a higher priority first: "unsafe", then auto-hidden, then the rest. */
export function calculateCasePriority(moderationCase: ModerationCase): number {
  return (moderationCase.reasonCounts.unsafe ? 2 : 0) + (isAutoHidden(moderationCase) ? 1 : 0);
}

/** Adds up the reports of two cases about one target, and keeps the content of `laterCase`. */
export function mergeModerationCases(
  earlierCase: ModerationCase,
  laterCase: ModerationCase,
): ModerationCase {
  const reasonCounts = REPORT_REASONS.map(
    (reason) =>
      [
        reason,
        (earlierCase.reasonCounts[reason] ?? 0) + (laterCase.reasonCounts[reason] ?? 0),
      ] as const,
  );
  return {
    ...laterCase,
    reasonCounts: Object.fromEntries(reasonCounts),
    createdAt: earlierCase.createdAt,
  };
}
