import { useEffect } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { getDeviceTimeZone } from '@/lib/getDeviceTimeZone';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import type { DeviceStorage } from '@/lib/storage/DeviceStorage';
import { getInstallationId } from '@/lib/storage/installationId';
import { useIsOnline } from '@/lib/useIsOnline';
import { useServices } from '@/services/useServices';

import { registerDevice } from '../api';

const IS_REGISTERED_KEY = 'isDeviceRegistered';

async function registerIfNeeded(session: Session, deviceStorage: DeviceStorage): Promise<void> {
  const timeZone = getDeviceTimeZone();
  const isRegistered = await session.storage.cache.read(IS_REGISTERED_KEY, z.boolean());
  if (isRegistered && session.userStore.getState().timeZone === timeZone) {
    return;
  }
  const installationId = await getInstallationId(deviceStorage);
  await registerDevice(session.firebase, { installationId, timeZone });
  await session.storage.cache.write(IS_REGISTERED_KEY, true);
}

/** Tells the server of this installation once, and of the time zone whenever that differs. */
export function useDeviceRegistration(): void {
  const session = useSession();
  const { deviceStorage } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    const register = (): void =>
      runInBackground('registerDevice', registerIfNeeded(session, deviceStorage));
    register();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        register();
      }
    });
    return () => subscription.remove();
  }, [session, deviceStorage, isOnline]);
}
