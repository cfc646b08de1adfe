import { z } from 'zod';

export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_REPORTS_PER_DAY = 30;

export const RULE_VIOLATION_REASONS = ['spam', 'abuse', 'unsafe', 'other'] as const;
/** These ask for a book to be corrected, and accuse nobody. */
export const CORRECTION_REASONS = ['wrong_detail', 'duplicate'] as const;
export const REPORT_REASONS = [...CORRECTION_REASONS, ...RULE_VIOLATION_REASONS] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
export type RuleViolationReason = (typeof RULE_VIOLATION_REASONS)[number];

export function isCorrectionReason(reason: ReportReason): boolean {
  return CORRECTION_REASONS.some((correctionReason) => correctionReason === reason);
}

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, { message: 'Choose a reason' }),
  note: z
    .string()
    .trim()
    .max(MAX_REPORT_NOTE_LENGTH, `Use at most ${MAX_REPORT_NOTE_LENGTH} characters`),
});
