import type { Schema } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runInBackground } from '../reportError';
import type { StorageArea } from './createUserStorage';

interface PersistedState<Value> {
  /** `initialValue` until `isLoaded`. */
  value: Value;
  isLoaded: boolean;
  /** Applies at once when `isLoaded`, and otherwise after the stored value has been read. */
  updateValue: (getNextValue: (value: Value) => Value) => void;
}

/** Creates a store that reads its value from `key` and writes every change back. */
export function createPersistedStore<Value>(
  area: StorageArea,
  key: string,
  schema: Schema<Value>,
  initialValue: NoInfer<Value>,
): StoreApi<PersistedState<Value>> {
  const store = createStore<PersistedState<Value>>(() => ({
    value: initialValue,
    isLoaded: false,
    updateValue,
  }));
  const loading = area.read(key, schema).then((storedValue) => {
    store.setState({ value: storedValue ?? initialValue, isLoaded: true });
  });

  function updateValue(getNextValue: (value: Value) => Value): void {
    const { value, isLoaded } = store.getState();
    if (!isLoaded) {
      runInBackground(
        `updateValue(${key})`,
        loading.then(() => updateValue(getNextValue)),
      );
      return;
    }
    const nextValue = getNextValue(value);
    if (nextValue !== value) {
      runInBackground(`write(${key})`, area.write(key, nextValue));
      store.setState({ value: nextValue });
    }
  }

  return store;
}
