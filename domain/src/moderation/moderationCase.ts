import { z } from 'zod';

import { countSchema, timestampSchema } from '../schemas';
import {
  REPORT_REASONS,
  reportFormSchema,
  type ReportReason,
  type RuleViolationReason,
} from './reportForm';
import { type ReportTarget, reportTargetSchema } from './reportTarget';

export const AUTO_HIDE_REPORT_COUNT = 3;
export const SUSPENSION_DAYS = 7;
export const MODERATION_RETENTION_DAYS = 180;

const VIOLATIONS_BY_SEVERITY: RuleViolationReason[] = ['unsafe', 'abuse', 'spam', 'other'];

const attachedMessageSchema = z.object({
  roomName: z.string().nullable(),
  text: z.string(),
  sentAt: timestampSchema,
});
export type AttachedMessage = z.infer<typeof attachedMessageSchema>;

/** The server's copy of a target, which later edits and deletions do not change. */
const reportedContentSchema = z.object({
  /** Null for a catalog book, and when the author's account was already deleted. */
  authorId: z.string().nullable(),
  authorHandle: z.string(),
  authorLevel: z.number().nullable(),
  /** The room name, or the event or book title. */
  title: z.string().nullable(),
  text: z.string(),
  /** Set for a message. */
  sentAt: timestampSchema.nullable(),
  /** Set for a user who was reported from one of their messages. */
  attachedMessage: attachedMessageSchema.nullable().default(null),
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
  /** How many of the reports do not count toward `AUTO_HIDE_REPORT_COUNT`. */
  uncountedReportCount: countSchema.default(0),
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
    countReports(moderationCase) - moderationCase.uncountedReportCount >= AUTO_HIDE_REPORT_COUNT
  );
}

/** The queue shows a higher priority first: "unsafe", then auto-hidden, then the rest. */
export function calculateCasePriority(moderationCase: ModerationCase): number {
  return (moderationCase.reasonCounts.unsafe ? 2 : 0) + (isAutoHidden(moderationCase) ? 1 : 0);
}

/**
 * Returns the most reported violation, or the most severe of those that tie. Returns null when the
 * reports only ask for a correction.
 */
export function findMainViolation({ reasonCounts }: ModerationCase): RuleViolationReason | null {
  const getCount = (reason: ReportReason): number => reasonCounts[reason] ?? 0;
  const maxCount = Math.max(1, ...VIOLATIONS_BY_SEVERITY.map(getCount));
  return VIOLATIONS_BY_SEVERITY.find((reason) => getCount(reason) === maxCount) ?? null;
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
    content: {
      ...laterCase.content,
      attachedMessage: laterCase.content.attachedMessage ?? earlierCase.content.attachedMessage,
    },
    uncountedReportCount: earlierCase.uncountedReportCount + laterCase.uncountedReportCount,
    reasonCounts: Object.fromEntries(reasonCounts),
    createdAt: earlierCase.createdAt,
  };
}
