import { z } from 'zod';

import { RULE_VIOLATION_REASONS } from './reportForm';
import { REPORT_TARGET_TYPES } from './reportTarget';

/** What a `content_…` notification tells an author. */
export const moderationNoticeSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  violation: z.enum(RULE_VIOLATION_REASONS).nullable(),
});
