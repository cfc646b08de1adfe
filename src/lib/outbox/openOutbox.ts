import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { reportError } from '../reportError';
import type { StorageArea } from '../storage/createUserStorage';
import { createOutboxSender, type OutboxConnection } from './createOutboxSender';
import { openOperationLog } from './openOperationLog';
import type { Operation, OperationHandler } from './Operation';

/** One handler's view of the outbox. */
export interface OperationQueue<Payload extends object> {
  /** The handler's pending and failed operations, in send order. */
  store: StoreApi<{ operations: Operation<Payload>[] }>;
  /** Updates `store` synchronously. Resolves once stored on the device; rejects with `storage_full`. */
  enqueueOperation: (targetId: string, payload: Payload) => Promise<void>;
  /** Makes a failed operation pending again. Does nothing for one that is pending. */
  retryOperation: (targetId: string) => Promise<void>;
  /** Removes a failed operation. */
  discardOperation: (targetId: string) => Promise<void>;
}

export interface Outbox {
  /** The operations of every kind. */
  store: StoreApi<{ operations: Operation[] }>;
  /** A stored operation, and those after it, wait until its handler is registered. */
  registerHandler: <Payload extends object>(
    handler: OperationHandler<Payload>,
  ) => OperationQueue<Payload>;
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

  function saveAndFlush(operation: Operation): Promise<void> {
    return log.saveOperation(operation).finally(sender.flush);
  }

  function unloadInvalidOperations({ kind, payloadSchema }: OperationHandler): void {
    for (const operation of log.store.getState().operations) {
      const error = operation.kind === kind && payloadSchema.safeParse(operation.payload).error;
      if (error) {
        reportError(`parsePayload(${kind}, ${operation.sequence})`, error);
        log.unloadOperation(operation.sequence);
      }
    }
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
    const findLatest = (targetId: string): Operation<Payload> | undefined =>
      selectOperations().findLast((operation) => operation.targetId === targetId);

    const store = createStore(() => ({ operations: selectOperations() }));
    log.store.subscribe(() => {
      const operations = selectOperations();
      if (!shallow(operations, store.getState().operations)) {
        store.setState({ operations });
      }
    });

    return {
      store,
      enqueueOperation: (targetId, payload) => {
        const queued = findLatest(targetId);
        if (queued?.failureReason === null && !sender.isInFlight(queued)) {
          const mergedPayload = handler.mergePayloads?.(queued.payload, payload);
          if (mergedPayload) {
            return saveAndFlush({ ...queued, payload: mergedPayload });
          }
        }
        return saveAndFlush({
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
        const operation = findLatest(targetId);
        if (operation?.failureReason) {
          await saveAndFlush({ ...operation, rejectionCount: 0, failureReason: null });
        }
      },
      discardOperation: async (targetId) => {
        const operation = findLatest(targetId);
        if (operation?.failureReason) {
          await log.removeOperation(operation.sequence);
        }
      },
    };
  }

  return {
    store: log.store,
    registerHandler: (handler) => {
      unloadInvalidOperations(handler);
      handlers.set(handler.kind, handler);
      // Deferred, so that the caller finishes its set-up before the handler first runs.
      void Promise.resolve().then(sender.flush);
      return createQueue(handler);
    },
    flush: sender.flush,
    close: sender.stop,
  };
}
