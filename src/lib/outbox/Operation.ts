import { countSchema, ERROR_REASONS, type ErrorReason, type Schema } from '@inkgrove/domain';
import { z } from 'zod';

/** Stored with each operation. `startSessionStores` must name the store of each one to compile. */
export const OPERATION_KINDS = [
  'block',
  'custom_book',
  'entry_cover',
  'journal_change',
  'list_edit',
  'marks_edit',
  'message',
  'room_membership',
  'shared_position',
] as const;
export type OperationKind = (typeof OPERATION_KINDS)[number];

export const operationSchema = z.object({
  /** Unique in one outbox; related operations are sent in its order. */
  sequence: countSchema,
  kind: z.enum(OPERATION_KINDS),
  /** The id of the document that the operation writes. */
  targetId: z.string(),
  payload: z.object({}).passthrough(),
  queuedAt: z.number(),
  rejectionCount: countSchema,
  /** Null while the operation is pending. */
  failureReason: z.enum(ERROR_REASONS).nullable().catch('unknown'),
});

export type Operation<Payload extends object = object> = Omit<
  z.infer<typeof operationSchema>,
  'payload'
> & { payload: Payload };

/** `duplicate`: an earlier attempt succeeded. `stale`: the server holds a newer edit. */
export type DeliveryOutcome = 'sent' | 'duplicate' | 'stale';

/** A rate limit denied the operation, which is repeated after `waitMs` and counts no rejection. */
export interface RetryDelay {
  waitMs: number;
}

export interface OperationHandler<Payload extends object = object> {
  kind: OperationKind;
  /** Must accept the payloads of every earlier release, and its own output. */
  payloadSchema: Schema<Payload>;
  /**
   * Operations with equal keys, of any kind, are sent in order; others can pass one that waits for
   * a retry. By default, only the operations of one kind on one `targetId` share a key.
   */
  getOrderKey?(payload: Payload): string;
  /** Must be safe to repeat: an acknowledgement can be lost. */
  send(payload: Payload): Promise<void>;
  /** Re-reads the target after `permission-denied`. Returns null when the target explains nothing. */
  inspectTarget?(
    payload: Payload,
  ): Promise<'duplicate' | 'stale' | RetryDelay | ErrorReason | null>;
  /** Coalesces a new operation into a waiting one with the same `targetId`. Null keeps both. */
  mergePayloads?(queuedPayload: Payload, nextPayload: Payload): Payload | null;
  /** Awaited before the operation leaves the queue. */
  onDelivered?(payload: Payload, outcome: DeliveryOutcome): Promise<void> | void;
  /** When defined, a rejected operation is removed and this is called; otherwise it stays as failed. */
  onRolledBack?(payload: Payload, reason: ErrorReason): Promise<void> | void;
  /** Called when a rejected operation stays as failed, until it is retried or discarded. */
  onFailed?(payload: Payload, reason: ErrorReason): Promise<void> | void;
}
