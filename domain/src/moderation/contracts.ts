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

/** Resolves every open report about `target`. */
export const resolveReportContract = {
  name: 'resolveReport',
  requestSchema: z.object({ target: reportTargetSchema, resolution: resolutionSchema }),
  responseSchema: z.object({ actionId: z.string() }),
};

export const undoModerationActionContract = {
  name: 'undoModerationAction',
  requestSchema: z.object({ actionId: documentIdSchema }),
  responseSchema: emptyObjectSchema,
};
