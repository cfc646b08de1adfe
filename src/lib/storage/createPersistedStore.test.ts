import { z } from 'zod';

import { FakeDeviceStorage } from '../../../dev/fakes/FakeDeviceStorage';
import { waitUntilPasses } from '../../../tests/support/waitUntil';
import { createPersistedStore } from './createPersistedStore';
import { createUserStorage } from './createUserStorage';

const countSchema = z.number();

test('an update before loading applies to the stored value, and is written back', async () => {
  const { data } = createUserStorage(new FakeDeviceStorage(), 'ana');
  await data.write('count', 5);
  const store = createPersistedStore(data, 'count', countSchema, 0);

  store.getState().updateValue((count) => count + 1);

  await waitUntilPasses(async () => expect(await data.read('count', countSchema)).toBe(6));
  expect(store.getState()).toMatchObject({ value: 6, isLoaded: true });
});
