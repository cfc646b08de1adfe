import { emptyObjectSchema } from '../schemas';
import { reportFormSchema } from './reportForm';
import { reportTargetSchema } from './reportTarget';

export const createReportContract = {
  name: 'createReport',
  requestSchema: reportFormSchema.extend({ target: reportTargetSchema }),
  responseSchema: emptyObjectSchema,
};
