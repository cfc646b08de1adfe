import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { FakeDeviceStorage } from '../../../dev/fakes/FakeDeviceStorage';
import type { FirebaseClient } from '../firebase/FirebaseClient';
import { createUserStorage } from '../storage/createUserStorage';
import { openServerClock } from './openServerClock';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a measurement without a response delays only the first reading', async () => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const functions = getFunctions(initializeApp({ projectId: 'demo-clock' }, 'clock'));
  const { cache } = createUserStorage(new FakeDeviceStorage(), 'reader');
  const clock = await openServerClock({ functions } as FirebaseClient, cache);
  void clock.synchronize();
  const firstReadingPromise = clock.waitForReading();
  await jest.advanceTimersByTimeAsync(5000);
  await firstReadingPromise;

  const secondReading = await clock.waitForReading();

  expect(secondReading.measurement).toEqual({ offsetMs: 0, measuredAt: 0 });
});
