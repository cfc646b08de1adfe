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
// About 6 minutes of backoff: a server fault usually passes, but must not block the queue for good.
const MAX_UNKNOWN_ERROR_COUNT = 20;

export interface OutboxConnection {
  /** True while online and authenticated as the outbox's user. */
  canSend: () => boolean;
  fetchAccountStatus: () => Promise<AccountStatus>;
}

interface OutboxSender {
  /** Sends the pending operations in order. Does nothing while a flush is running. */
  flush: () => void;
  isInFlight: (operation: Operation) => boolean;
  stop: () => void;
}

export function createOutboxSender(
  log: OperationLog,
  handlers: ReadonlyMap<string, OperationHandler>,
  connection: OutboxConnection,
): OutboxSender {
  let inFlightSequence: number | null = null;
  let disconnectCount = 0;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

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
        disconnectCount = 0;
        return 0;
      case 'disconnected':
        return calculateBackoffMs(++disconnectCount);
      case 'rate_limited':
        return result.waitMs;
      case 'rejected':
        return recordRejection(handler, operation, result.reason);
    }
  }

  async function sendThenContinue(handler: OperationHandler, operation: Operation): Promise<void> {
    inFlightSequence = operation.sequence;
    const delayMs = await processOperation(handler, operation).catch((error: unknown) => {
      reportError(`processOperation(${operation.kind})`, error);
      return calculateBackoffMs(++disconnectCount);
    });
    inFlightSequence = null;
    if (delayMs === 0) {
      flush();
    } else if (!isStopped) {
      retryTimer = setTimeout(flush, delayMs);
    }
  }

  function flush(): void {
    if (isStopped || inFlightSequence !== null || !connection.canSend()) {
      return;
    }
    const operation = log.store
      .getState()
      .operations.find(({ failureReason }) => failureReason === null);
    const handler = operation && handlers.get(operation.kind);
    if (operation && handler && log.isStored(operation)) {
      clearTimeout(retryTimer);
      runInBackground('flush', sendThenContinue(handler, operation));
    }
  }

  return {
    flush,
    isInFlight: ({ sequence }) => sequence === inFlightSequence,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
