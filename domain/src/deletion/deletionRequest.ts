import { z } from 'zod';

import { emptyObjectSchema, timestampSchema } from '../schemas';

export const DELETION_RECORD_RETENTION_DAYS = 30;

export const deletionRequestSchema = z.object({
  userId: z.string(),
  requestedAt: timestampSchema,
  status: z.enum(['pending', 'done']),
  shouldEraseMessages: z.boolean(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const requestDeletionContract = {
  name: 'requestDeletion',
  requestSchema: deletionRequestSchema.pick({ shouldEraseMessages: true }),
  responseSchema: emptyObjectSchema,
};
