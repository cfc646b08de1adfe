import type { Schema } from '@inkgrove/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../session/useSession';
import { type CopyKind, getCopyStore, parseDeviceCopy, saveDeviceCopy } from './deviceCopies';

export interface DeviceCopyOptions<Value> {
  kind: CopyKind;
  /** Identifies the request among those of its kind. */
  id: string;
  /** A constant, which also accepts its own output after a JSON round trip. */
  schema: Schema<Value>;
}

/**
 * Returns `serverValue` and stores it. While it is undefined, returns the value stored last, so a
 * screen seen before draws without a request. Filter by blocks after this.
 */
export function useDeviceCopy<Value>(
  serverValue: Value | undefined,
  { kind, id, schema }: DeviceCopyOptions<Value>,
): Value | undefined {
  const session = useSession();
  const copy = useStore(getCopyStore(session, kind), ({ value: copies }) =>
    serverValue === undefined ? copies.find((other) => other.id === id) : undefined,
  );
  const storedValue = useMemo(
    () => copy && parseDeviceCopy(session, copy, schema),
    [session, copy, schema],
  );

  useEffect(() => {
    if (serverValue !== undefined) {
      saveDeviceCopy(session, kind, id, serverValue);
    }
  }, [session, kind, id, serverValue]);

  return serverValue === undefined ? storedValue : serverValue;
}
