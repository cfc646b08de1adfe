import type { Coordinates } from '@inkgrove/domain';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showErrorToast } from '@/components/showErrorToast';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { getLocationStore, type LocationFailure } from '../store';

export type LocationStatus = 'off' | 'locating' | 'on' | LocationFailure;

interface LocationSharing {
  status: LocationStatus;
  /** Rounded to 2 decimals; non-null exactly when `status` is `on`. */
  position: Coordinates | null;
  enableSharing: () => void;
  disableSharing: () => void;
}

/** Also reads the permission and the position again, on mount and on a return to the foreground. */
export function useLocationSharing(): LocationSharing {
  const { location } = useServices();
  const { position, isLocating, failure, enableSharing, disableSharing, refreshSharing } = useStore(
    getLocationStore(useSession()),
  );

  useEffect(() => {
    const refresh = (): void => runInBackground('refreshSharing', refreshSharing(location));
    refresh();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refresh();
    });
    return () => subscription.remove();
  }, [location, refreshSharing]);

  const inactiveStatus = isLocating ? 'locating' : (failure ?? 'off');
  return {
    status: position ? 'on' : inactiveStatus,
    position,
    enableSharing: () => void enableSharing(location),
    disableSharing: () => void disableSharing().catch(showErrorToast),
  };
}
