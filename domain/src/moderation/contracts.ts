import { z } from 'zod';

import { documentIdSchema, emptyObjectSchema } from '../schemas';
import { resolutionSchema } from './moderationAction';
import { reportFormSchema } from './reportForm';
import { reportTargetSchema } from './reportTarget';

export const createReportContract = {
  name: 'createReport',
  requestSchema: reportFormSchema.extend({ target: reportTargetSchema }),
  responseSchema: emptyObjectSchema,
};

/** Resolves every open report of the case. */
export const resolveReportContract = {
  name: 'resolveReport',
  requestSchema: z.object({ caseId: documentIdSchema, resolution: resolutionSchema }),
  responseSchema: emptyObjectSchema,
};

export const undoModerationActionContract = {
  name: 'undoModerationAction',
  requestSchema: z.object({ actionId: documentIdSchema }),
  responseSchema: emptyObjectSchema,
};
