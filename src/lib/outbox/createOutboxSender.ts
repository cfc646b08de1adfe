import type { ErrorReason } from '@inkgrove/domain';

import { calculateBackoffMs } from '../calculateBackoffMs';
import { getErrorReason } from '../getErrorReason';
import { reportError, runInBackground } from '../reportError';
import {
  type AccountStatus,
  type AttemptResult,
  classifyError,
  classifyRejection,
} from './classifyRejection';
import type { OperationLog } from './openOperationLog';
import type { Operation, OperationHandler } from './Operation';

const MAX_REJECTION_COUNT = 3;
// About 6 minutes of backoff: a server fault usually passes, and after that the reader decides.
const MAX_UNKNOWN_ERROR_COUNT = 20;

export interface OutboxConnection {
  /** True while online and authenticated as the outbox's user. */
  canSend: () => boolean;
  fetchAccountStatus: () => Promise<AccountStatus>;
}

interface OutboxSender {
  /** Sends the pending operations, one at a time, except those that wait for a retry. */
  sendPendingOperations: () => void;
  /** Like `sendPendingOperations`, and first ends every wait for a retry. */
  flush: () => void;
  isInFlight: (operation: Operation) => boolean;
  stop: () => void;
}

export function createOutboxSender(
  log: OperationLog,
  handlers: ReadonlyMap<string, OperationHandler>,
  connection: OutboxConnection,
): OutboxSender {
  const retryTimersBySequence = new Map<number, ReturnType<typeof setTimeout>>();
  const disconnectCountsBySequence = new Map<number, number>();
  let inFlightSequence: number | null = null;
  let isStopped = false;

  async function attemptSend(
    handler: OperationHandler,
    { payload }: Operation,
  ): Promise<AttemptResult> {
    try {
      await handler.send(payload);
      return { type: 'delivered', outcome: 'sent' };
    } catch (error) {
      if (getErrorReason(error) === 'permission_denied') {
        return classifyRejection(handler, payload, connection.fetchAccountStatus).catch(
          classifyError,
        );
      }
      reportError(`send(${handler.kind})`, error);
      return classifyError(error);
    }
  }

  /** Returns the delay in milliseconds before the next attempt. */
  function recordDisconnect({ sequence }: Operation): number {
    const disconnectCount = (disconnectCountsBySequence.get(sequence) ?? 0) + 1;
    disconnectCountsBySequence.set(sequence, disconnectCount);
    return calculateBackoffMs(disconnectCount);
  }

  /** Returns the delay in milliseconds before the next attempt. */
  async function recordRejection(
    handler: OperationHandler,
    operation: Operation,
    reason: ErrorReason,
  ): Promise<number> {
    const rejectionCount = operation.rejectionCount + 1;
    const maxCount = reason === 'unknown' ? MAX_UNKNOWN_ERROR_COUNT : MAX_REJECTION_COUNT;
    if (rejectionCount < maxCount) {
      await log.saveOperation({ ...operation, rejectionCount });
      return calculateBackoffMs(rejectionCount);
    }
    if (handler.onRolledBack) {
      await log.removeOperation(operation.sequence);
      await handler.onRolledBack(operation.payload, reason);
    } else {
      await log.saveOperation({ ...operation, rejectionCount, failureReason: reason });
      await handler.onFailed?.(operation.payload, reason);
    }
    return 0;
  }

  /** Returns the delay in milliseconds before the next attempt. */
  async function processOperation(
    handler: OperationHandler,
    operation: Operation,
  ): Promise<number> {
    const result = await attemptSend(handler, operation);
    if (isStopped) {
      return 0;
    }
    switch (result.type) {
      case 'delivered':
        await handler.onDelivered?.(operation.payload, result.outcome);
        await log.removeOperation(operation.sequence);
        disconnectCountsBySequence.delete(operation.sequence);
        return 0;
      case 'disconnected':
        return recordDisconnect(operation);
      case 'rate_limited':
        return result.waitMs;
      case 'rejected':
        return recordRejection(handler, operation, result.reason);
    }
  }

  function scheduleRetry(sequence: number, delayMs: number): void {
    const timer = setTimeout(() => {
      retryTimersBySequence.delete(sequence);
      sendPendingOperations();
    }, delayMs);
    retryTimersBySequence.set(sequence, timer);
  }

  function clearRetryTimers(): void {
    retryTimersBySequence.forEach((timer) => clearTimeout(timer));
    retryTimersBySequence.clear();
  }

  async function sendThenContinue(handler: OperationHandler, operation: Operation): Promise<void> {
    inFlightSequence = operation.sequence;
    const delayMs = await processOperation(handler, operation).catch((error: unknown) => {
      reportError(`processOperation(${operation.kind})`, error);
      return recordDisconnect(operation);
    });
    inFlightSequence = null;
    if (delayMs > 0 && !isStopped) {
      scheduleRetry(operation.sequence, delayMs);
    }
    sendPendingOperations();
  }

  /** Sends the first pending operation that has no waiting operation with its order key before it. */
  function sendPendingOperations(): void {
    if (isStopped || inFlightSequence !== null || !connection.canSend()) {
      return;
    }
    const { operations } = log.store.getState();
    const waitingOrderKeys = new Set<string>();
    for (const operation of operations.filter(({ failureReason }) => failureReason === null)) {
      const handler = handlers.get(operation.kind);
      // Both states are brief, and their end calls this function again.
      if (handler === undefined || !log.isStored(operation)) {
        return;
      }
      const orderKey =
        handler.getOrderKey?.(operation.payload) ?? `${operation.kind}/${operation.targetId}`;
      if (!retryTimersBySequence.has(operation.sequence) && !waitingOrderKeys.has(orderKey)) {
        runInBackground('sendOperation', sendThenContinue(handler, operation));
        return;
      }
      waitingOrderKeys.add(orderKey);
    }
  }

  return {
    sendPendingOperations,
    flush: () => {
      clearRetryTimers();
      sendPendingOperations();
    },
    isInFlight: ({ sequence }) => sequence === inFlightSequence,
    stop: () => {
      isStopped = true;
      clearRetryTimers();
    },
  };
}
