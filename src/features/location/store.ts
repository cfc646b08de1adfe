import { type Coordinates, coordinatesSchema, type User } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { reportError } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import type { LocationService } from '@/services/location/LocationService';

import { saveSharedPosition } from './api';
import { readApproximatePosition } from './readApproximatePosition';

export type LocationFailure = 'denied' | 'unavailable';

interface LocationState {
  /** Rounded; null while sharing is off. */
  position: Coordinates | null;
  isLocating: boolean;
  failure: LocationFailure | null;
  enableSharing: (location: LocationService) => Promise<void>;
  disableSharing: () => Promise<void>;
  /** Follows a moved device or a changed permission. Never shows a prompt. */
  refreshSharing: (location: LocationService) => Promise<void>;
}

const payloadSchema = z.object({ position: coordinatesSchema.nullable() });

function getStoredPosition({ approxLat, approxLng }: User): Coordinates | null {
  return approxLat === null || approxLng === null ? null : { lat: approxLat, lng: approxLng };
}

function createLocationStore(session: Session): StoreApi<LocationState> {
  // Writes go through the outbox, so that sharing can be turned off without a connection.
  const queue = session.outbox.registerHandler({
    kind: 'shared_position',
    payloadSchema,
    send: ({ position }) => saveSharedPosition(session, position),
    mergePayloads: (_queuedPayload, nextPayload) => nextPayload,
    onRolledBack: () => store.setState({ failure: 'unavailable' }),
  });
  // Counts the user's toggles, so that a position that arrives after a later one is discarded.
  let toggleCount = 0;

  function selectPosition(): Coordinates | null {
    const pending = queue.store.getState().operations.at(-1);
    return pending ? pending.payload.position : getStoredPosition(session.userStore.getState());
  }

  function publishPosition(): void {
    const position = selectPosition();
    if (!shallow(position, store.getState().position)) store.setState({ position });
  }

  async function savePosition(position: Coordinates | null): Promise<void> {
    if (!shallow(position, selectPosition()))
      await queue.enqueueOperation(session.uid, { position });
  }

  async function enableSharing(location: LocationService): Promise<void> {
    const toggleId = ++toggleCount;
    let failure: LocationFailure | null = null;
    store.setState({ isLocating: true, failure });
    try {
      if (await location.requestPermission()) {
        const position = await readApproximatePosition(location);
        if (toggleId === toggleCount) await savePosition(position);
      } else {
        failure = 'denied';
      }
    } catch (error) {
      reportError('enableSharing', error);
      failure = 'unavailable';
    }
    if (toggleId === toggleCount) store.setState({ isLocating: false, failure });
  }

  async function disableSharing(): Promise<void> {
    toggleCount += 1;
    store.setState({ isLocating: false, failure: null });
    await savePosition(null);
  }

  async function refreshSharing(location: LocationService): Promise<void> {
    const { position, isLocating, failure } = store.getState();
    if (isLocating || (!position && failure !== 'denied')) return;
    const toggleId = toggleCount;
    const hasPermission = await location.hasPermission();
    const nextPosition = position && hasPermission ? await readApproximatePosition(location) : null;
    if (toggleId !== toggleCount) return;
    store.setState({ failure: hasPermission ? null : 'denied' });
    // Another device may have turned sharing off in the meantime.
    if (selectPosition()) await savePosition(nextPosition);
  }

  const store: StoreApi<LocationState> = createStore<LocationState>(() => ({
    position: selectPosition(),
    isLocating: false,
    failure: null,
    enableSharing,
    disableSharing,
    refreshSharing,
  }));
  session.onDispose(queue.store.subscribe(publishPosition));
  session.onDispose(session.userStore.subscribe(publishPosition));
  session.onDispose(() => {
    toggleCount += 1;
  });
  return store;
}

export const getLocationStore = memoizePerSession(createLocationStore);
