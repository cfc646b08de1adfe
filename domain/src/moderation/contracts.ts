import { z } from 'zod';

import { installationIdSchema } from '../accounts/device';
import { documentIdSchema, emptyObjectSchema } from '../schemas';
import { resolutionSchema } from './moderationAction';
import { isCorrectionReason, reportFormSchema } from './reportForm';
import { messageReferenceSchema, reportTargetSchema } from './reportTarget';

const createReportRequestSchema = reportFormSchema
  .extend({
    target: reportTargetSchema,
    /** The message from which a user was reported. */
    sourceMessage: messageReferenceSchema.nullable().default(null),
    installationId: installationIdSchema,
  })
  .refine(({ target, reason }) => target.type === 'book' || !isCorrectionReason(reason), {
    path: ['reason'],
    message: 'applies only to a target of type book',
  });
export type CreateReportRequest = z.infer<typeof createReportRequestSchema>;

export const createReportContract = {
  name: 'createReport',
  requestSchema: createReportRequestSchema,
  responseSchema: emptyObjectSchema,
};

const neighborMessageSchema = z.object({
  id: z.string(),
  authorHandle: z.string(),
  body: z.string(),
});
export type NeighborMessage = z.infer<typeof neighborMessageSchema>;

/** The present state of a case's target, which the case's own copy cannot tell. */
const caseContextSchema = z.object({
  targetState: z.enum(['visible', 'hidden', 'deleted']),
  isAuthorDeleted: z.boolean(),
  /** The messages around a reported one, oldest first. */
  earlierMessages: z.array(neighborMessageSchema),
  laterMessages: z.array(neighborMessageSchema),
});
export type CaseContext = z.infer<typeof caseContextSchema>;

export const getCaseContextContract = {
  name: 'getCaseContext',
  requestSchema: z.object({ caseId: documentIdSchema }),
  responseSchema: caseContextSchema,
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
