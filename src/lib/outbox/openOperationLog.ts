import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StorageArea } from '../storage/createUserStorage';
import { type Operation, operationSchema } from './Operation';

const KEY_PREFIX = 'outbox/';

/** The outbox's operations, in memory and on the device under one key each. */
export interface OperationLog {
  store: StoreApi<{ operations: Operation[] }>;
  allocateSequence: () => number;
  /** Updates `store` at once, and reverts it when the device write fails. */
  saveOperation: (operation: Operation) => Promise<void>;
  removeOperation: (sequence: number) => Promise<void>;
  /** Drops the operation from memory and leaves its stored copy. */
  unloadOperation: (sequence: number) => void;
  isStored: (operation: Operation) => boolean;
}

export async function openOperationLog(storage: StorageArea): Promise<OperationLog> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const readResults = await Promise.all(keys.map((key) => storage.read(key, operationSchema)));
  const storedOperations = new Map<number, Operation>(
    readResults.filter((result) => result !== null).map((result) => [result.sequence, result]),
  );
  const store = createStore(() => ({ operations: sortOperations([...storedOperations.values()]) }));
  // Counted from the keys, so that an unreadable operation is never overwritten.
  let lastSequence = keys.reduce(
    (max, key) => Math.max(max, Number(key.slice(KEY_PREFIX.length))),
    0,
  );

  function replaceInMemory(sequence: number, replacement?: Operation): void {
    const others = store
      .getState()
      .operations.filter((operation) => operation.sequence !== sequence);
    store.setState({ operations: replacement ? sortOperations([...others, replacement]) : others });
  }

  async function saveOperation(operation: Operation): Promise<void> {
    const { sequence } = operation;
    replaceInMemory(sequence, operation);
    try {
      await storage.write(`${KEY_PREFIX}${sequence}`, operation);
      storedOperations.set(sequence, operation);
    } catch (error) {
      if (store.getState().operations.includes(operation)) {
        replaceInMemory(sequence, storedOperations.get(sequence));
      }
      throw error;
    }
  }

  function unloadOperation(sequence: number): void {
    storedOperations.delete(sequence);
    replaceInMemory(sequence);
  }

  return {
    store,
    allocateSequence: () => ++lastSequence,
    saveOperation,
    removeOperation: (sequence) => {
      unloadOperation(sequence);
      return storage.remove(`${KEY_PREFIX}${sequence}`);
    },
    unloadOperation,
    isStored: (operation) => storedOperations.get(operation.sequence) === operation,
  };
}

function sortOperations(operations: Operation[]): Operation[] {
  return operations.sort((left, right) => left.sequence - right.sequence);
}
