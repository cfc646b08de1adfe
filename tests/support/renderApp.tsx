import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import { getReactNativePersistence } from 'firebase/auth';
import { Profiler, type PropsWithChildren } from 'react';

import type { Services } from '@/services/Services';
import { ServicesContext } from '@/services/useServices';

import { testCleanup } from './cleanup';
import { createTestServices } from './createTestServices';
import { createUniqueId } from './factories';
import {
  closeFirebaseClient,
  createTestFirebaseClient,
  flushAndCloseFirebaseClient,
  signInAs,
} from './testFirebaseClient';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

export type TestServices = ReturnType<typeof createTestServices>;

interface RenderAppOptions {
  /** Without a user, the app starts as a fresh install. */
  user?: { uid: string };
  initialUrl?: string;
  /** Replaces fakes that must be prepared before the first render. */
  services?: Partial<TestServices>;
  /** Called after each React commit. */
  onCommit?: () => void;
}

function renderRoutes(services: Services, initialUrl: string, onCommit?: () => void) {
  function ServicesProvider({ children }: PropsWithChildren) {
    // `renderRouter` installs fake timers. They must go before any child mounts: clearing a fake
    // immediate with the real `clearImmediate`, as StatusBar would, stalls Node's event loop.
    jest.useRealTimers();
    const app = <ServicesContext value={services}>{children}</ServicesContext>;
    return onCommit ? (
      <Profiler id="app" onRender={onCommit}>
        {app}
      </Profiler>
    ) : (
      app
    );
  }
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: ServicesProvider });
  // Server responses arrive at any time, so React must not expect each update inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  return view;
}

/** Renders the real routes against the emulators, and returns the fake phone services. */
export async function renderApp({
  user,
  initialUrl = '/',
  services,
  onCommit,
}: RenderAppOptions = {}) {
  const appName = createUniqueId('app');
  const persistence = getReactNativePersistence(AsyncStorage);
  let firebase = createTestFirebaseClient(appName, persistence);
  if (user) {
    await signInAs(firebase, user.uid);
  }
  const testServices = { ...createTestServices(firebase), ...services };
  let view = renderRoutes(testServices, initialUrl, onCommit);

  testCleanup.addTask(async () => {
    await view.unmountAsync();
    await flushAndCloseFirebaseClient(firebase);
  });

  return {
    ...testServices,
    get firebase() {
      return firebase;
    },
    getPathname: () => view.getPathname(),
    /** Starts the app again with the same fakes, device storage and persisted sign-in. */
    restart: async (url = '/') => {
      await view.unmountAsync();
      await closeFirebaseClient(firebase);
      firebase = createTestFirebaseClient(appName, persistence);
      view = renderRoutes({ ...testServices, firebase }, url, onCommit);
    },
  };
}
