import type { Schema } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reportError } from '../reportError';
import type { StorageArea } from '../storage/createUserStorage';
import { type Operation, type OperationKind, operationSchema } from './Operation';

const KEY_PREFIX = 'outbox/';

/** A stored operation that is corrupt, or that a later release wrote. It is never sent. */
export interface UnreadableOperation {
  sequence: number;
  /** Null unless only the payload is unreadable. */
  kind: OperationKind | null;
}

export interface OutboxState {
  operations: Operation[];
  unreadableOperations: UnreadableOperation[];
}

/** The outbox's operations, in memory and on the device under one key each. */
export interface OperationLog {
  store: StoreApi<OutboxState>;
  allocateSequence: () => number;
  /** Updates `store` at once, and reverts it when the device write fails. */
  saveOperation: (operation: Operation) => Promise<void>;
  removeOperation: (sequence: number) => Promise<void>;
  /** Replaces each payload of `kind` with its parsed form, in which new fields have their defaults. */
  parsePayloads: (kind: OperationKind, payloadSchema: Schema<object>) => void;
  discardUnreadableOperations: () => Promise<void>;
  isStored: (operation: Operation) => boolean;
}

function getKey(sequence: number): string {
  return `${KEY_PREFIX}${sequence}`;
}

function sortOperations(operations: Operation[]): Operation[] {
  return operations.sort((left, right) => left.sequence - right.sequence);
}

export async function openOperationLog(storage: StorageArea): Promise<OperationLog> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const sequences = keys.map((key) => Number(key.slice(KEY_PREFIX.length)));
  const readResults = await Promise.all(keys.map((key) => storage.read(key, operationSchema)));
  const storedOperations = new Map<number, Operation>(
    readResults.filter((result) => result !== null).map((result) => [result.sequence, result]),
  );
  const store = createStore<OutboxState>(() => ({
    operations: sortOperations([...storedOperations.values()]),
    unreadableOperations: sequences
      .filter((sequence) => !storedOperations.has(sequence))
      .map((sequence) => ({ sequence, kind: null })),
  }));
  // Counted from the keys, so that an unreadable operation is never overwritten.
  let lastSequence = sequences.reduce((max, sequence) => Math.max(max, sequence), 0);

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
      await storage.write(getKey(sequence), operation);
      storedOperations.set(sequence, operation);
    } catch (error) {
      if (store.getState().operations.includes(operation)) {
        replaceInMemory(sequence, storedOperations.get(sequence));
      }
      throw error;
    }
  }

  function removeOperation(sequence: number): Promise<void> {
    storedOperations.delete(sequence);
    replaceInMemory(sequence);
    return storage.remove(getKey(sequence));
  }

  function parsePayloads(kind: OperationKind, payloadSchema: Schema<object>): void {
    const { operations } = store.getState();
    const unreadableOperations = [...store.getState().unreadableOperations];
    const nextOperations = operations.filter((operation) => operation.kind !== kind);
    for (const operation of operations.filter((candidate) => candidate.kind === kind)) {
      const { sequence } = operation;
      const result = payloadSchema.safeParse(operation.payload);
      if (result.success) {
        const parsedOperation = { ...operation, payload: result.data };
        storedOperations.set(sequence, parsedOperation);
        nextOperations.push(parsedOperation);
      } else {
        reportError(`parsePayload(${kind}, ${sequence})`, result.error);
        unreadableOperations.push({ sequence, kind });
      }
    }
    store.setState({ operations: sortOperations(nextOperations), unreadableOperations });
  }

  async function discardUnreadableOperations(): Promise<void> {
    const { unreadableOperations } = store.getState();
    store.setState({ unreadableOperations: [] });
    await Promise.all(unreadableOperations.map(({ sequence }) => storage.remove(getKey(sequence))));
  }

  return {
    store,
    allocateSequence: () => ++lastSequence,
    saveOperation,
    removeOperation,
    parsePayloads,
    discardUnreadableOperations,
    isStored: (operation) => storedOperations.get(operation.sequence) === operation,
  };
}
