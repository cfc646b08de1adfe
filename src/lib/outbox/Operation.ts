import { countSchema, ERROR_REASONS, type ErrorReason, type Schema } from '@inkgrove/domain';
import { z } from 'zod';

export const operationSchema = z.object({
  /** Unique in one outbox; operations are sent in its order. */
  sequence: countSchema,
  kind: z.string(),
  /** The id of the document that the operation writes. */
  targetId: z.string(),
  payload: z.object({}).passthrough(),
  queuedAt: z.number(),
  rejectionCount: countSchema,
  /** Null while the operation is pending. */
  failureReason: z.enum(ERROR_REASONS).nullable(),
});

export type Operation<Payload extends object = object> = Omit<
  z.infer<typeof operationSchema>,
  'payload'
> & { payload: Payload };

/** `duplicate`: an earlier attempt succeeded. `stale`: the server holds a newer edit. */
export type DeliveryOutcome = 'sent' | 'duplicate' | 'stale';

export interface OperationHandler<Payload extends object = object> {
  /** A snake_case noun, such as `list_edit`. Stored with each operation. */
  kind: string;
  payloadSchema: Schema<Payload>;
  /** Must be safe to repeat: an acknowledgement can be lost. */
  send(payload: Payload): Promise<void>;
  /** Re-reads the target after `permission-denied`. Returns null when the target explains nothing. */
  inspectTarget?(payload: Payload): Promise<'duplicate' | 'stale' | ErrorReason | null>;
  /** Coalesces a new operation into a waiting one with the same `targetId`. Null keeps both. */
  mergePayloads?(queuedPayload: Payload, nextPayload: Payload): Payload | null;
  /** Awaited before the operation leaves the queue. */
  onDelivered?(payload: Payload, outcome: DeliveryOutcome): Promise<void> | void;
  /** When defined, a rejected operation is removed and this is called; otherwise it stays as failed. */
  onRolledBack?(payload: Payload, reason: ErrorReason): Promise<void> | void;
}
