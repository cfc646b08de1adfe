import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StorageArea } from '../storage/createUserStorage';
import { createOutboxSender, type OutboxConnection } from './createOutboxSender';
import { openOperationLog, type OutboxState } from './openOperationLog';
import type { Operation, OperationHandler } from './Operation';

/** One handler's view of the outbox. */
export interface OperationQueue<Payload extends object> {
  /** The handler's pending and failed operations, in send order. */
  store: StoreApi<{ operations: Operation<Payload>[] }>;
  /** Updates `store` synchronously. Resolves once stored on the device; rejects with `storage_full`. */
  enqueueOperation: (targetId: string, payload: Payload) => Promise<void>;
  /** Makes the target's failed operations pending again. */
  retryOperation: (targetId: string) => Promise<void>;
  /** Removes the target's failed operations. */
  discardOperation: (targetId: string) => Promise<void>;
  /** Removes the target's latest operation. Resolves to false when it is in flight or was sent. */
  cancelOperation: (targetId: string) => Promise<boolean>;
}

export interface Outbox {
  /** The operations of every kind. */
  store: StoreApi<OutboxState>;
  registerHandler: <Payload extends object>(
    handler: OperationHandler<Payload>,
  ) => OperationQueue<Payload>;
  /** For a screen that lists the failed operations of several kinds. */
  retryFailedOperation: (operation: Operation) => Promise<void>;
  discardFailedOperation: (operation: Operation) => Promise<void>;
  discardUnreadableOperations: () => Promise<void>;
  /** Sends the pending operations now, including those that wait for a retry. */
  flush: () => void;
  close: () => void;
}

export async function openOutbox(
  storage: StorageArea,
  connection: OutboxConnection,
): Promise<Outbox> {
  const log = await openOperationLog(storage);
  const handlers = new Map<string, OperationHandler>();
  const sender = createOutboxSender(log, handlers, connection);

  function saveAndSend(operation: Operation): Promise<void> {
    return log.saveOperation(operation).finally(sender.sendPendingOperations);
  }

  function retryFailedOperation(operation: Operation): Promise<void> {
    return saveAndSend({ ...operation, rejectionCount: 0, failureReason: null });
  }

  function discardFailedOperation({ sequence }: Operation): Promise<void> {
    return log.removeOperation(sequence);
  }

  function createQueue<Payload extends object>(
    handler: OperationHandler<Payload>,
  ): OperationQueue<Payload> {
    const selectOperations = (): Operation<Payload>[] =>
      log.store
        .getState()
        .operations.filter(
          (operation): operation is Operation<Payload> => operation.kind === handler.kind,
        );
    const listFailedOperations = (targetId: string): Operation<Payload>[] =>
      selectOperations().filter(
        (operation) => operation.targetId === targetId && operation.failureReason !== null,
      );

    const store = createStore(() => ({ operations: selectOperations() }));
    log.store.subscribe(() => {
      const operations = selectOperations();
      if (!shallow(operations, store.getState().operations)) {
        store.setState({ operations });
      }
    });

    return {
      store,
      enqueueOperation: async (targetId, rawPayload) => {
        // Parsed now, so that no payload is stored that the next start cannot read.
        const payload = handler.payloadSchema.parse(rawPayload);
        const queued = selectOperations().findLast((operation) => operation.targetId === targetId);
        if (queued?.failureReason === null && !sender.isInFlight(queued)) {
          const mergedPayload = handler.mergePayloads?.(queued.payload, payload);
          if (mergedPayload) {
            return saveAndSend({ ...queued, payload: mergedPayload });
          }
        }
        return saveAndSend({
          sequence: log.allocateSequence(),
          kind: handler.kind,
          targetId,
          payload,
          queuedAt: Date.now(),
          rejectionCount: 0,
          failureReason: null,
        });
      },
      retryOperation: async (targetId) => {
        await Promise.all(listFailedOperations(targetId).map(retryFailedOperation));
      },
      discardOperation: async (targetId) => {
        await Promise.all(listFailedOperations(targetId).map(discardFailedOperation));
      },
      cancelOperation: async (targetId) => {
        const queued = selectOperations().findLast((operation) => operation.targetId === targetId);
        if (queued === undefined || sender.isInFlight(queued)) {
          return false;
        }
        await log.removeOperation(queued.sequence);
        sender.sendPendingOperations();
        return true;
      },
    };
  }

  return {
    store: log.store,
    registerHandler: (handler) => {
      log.parsePayloads(handler.kind, handler.payloadSchema);
      handlers.set(handler.kind, handler);
      // Deferred, so that the caller finishes its set-up before the handler first runs.
      void Promise.resolve().then(sender.sendPendingOperations);
      return createQueue(handler);
    },
    retryFailedOperation,
    discardFailedOperation,
    discardUnreadableOperations: log.discardUnreadableOperations,
    flush: sender.flush,
    close: sender.stop,
  };
}
