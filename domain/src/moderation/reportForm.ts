import { z } from 'zod';

export const MAX_REPORT_NOTE_LENGTH = 500;
export const MAX_REPORTS_PER_DAY = 30;

export const REPORT_REASONS = ['spam', 'abuse', 'unsafe', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, { message: 'Choose a reason' }),
  note: z
    .string()
    .trim()
    .max(MAX_REPORT_NOTE_LENGTH, `Use at most ${MAX_REPORT_NOTE_LENGTH} characters`),
});
export type ReportForm = z.infer<typeof reportFormSchema>;
