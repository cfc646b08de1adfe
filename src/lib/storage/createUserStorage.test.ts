import { z } from 'zod';

import { FakeDeviceStorage } from '../../../dev/fakes/FakeDeviceStorage';
import { createUserStorage } from './createUserStorage';

function createTestStorage() {
  const deviceStorage = new FakeDeviceStorage();
  return { deviceStorage, ...createUserStorage(deviceStorage, 'ana') };
}

/** Only evicting the cache makes room for a longer draft. */
async function createFullStorage() {
  const storage = createTestStorage();
  await storage.cache.write('rooms', 'x'.repeat(100));
  await storage.data.write('draft', 'Chapter');
  storage.deviceStorage.capacity = storage.deviceStorage.calculateSize();
  return storage;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

test('a value in format version 1 opens', async () => {
  const { deviceStorage, data } = createTestStorage();
  await deviceStorage.setItem('inkgrove/ana/data/draft', '{"version":1,"value":"Chapter five"}');

  expect(await data.read('draft', z.string())).toBe('Chapter five');
});

test.each(['{"version":1,"val', '{"version":1,"value":7}', '{"version":2,"value":"text"}'])(
  'the unreadable value %s reads as absent',
  async (text) => {
    const { deviceStorage, cache } = createTestStorage();
    await deviceStorage.setItem('inkgrove/ana/cache/rooms', text);

    expect(await cache.read('rooms', z.string())).toBeNull();
  },
);

test('a data write evicts the cache when storage is full', async () => {
  const { deviceStorage, data } = await createFullStorage();

  await data.write('draft', 'Chapter five');

  expect(await deviceStorage.getAllKeys()).toEqual(['inkgrove/ana/data/draft']);
});

test('a write that is repeated after eviction does not replace a later write', async () => {
  const { data } = await createFullStorage();

  await Promise.all([data.write('draft', 'Chapter five'), data.write('draft', 'Act')]);

  expect(await data.read('draft', z.string())).toBe('Act');
});

test('a write that is repeated after eviction does not undo a later removal', async () => {
  const { data } = await createFullStorage();

  await Promise.all([data.write('draft', 'Chapter five'), data.remove('draft')]);

  expect(await data.read('draft', z.string())).toBeNull();
});

test('a closed storage writes nothing', async () => {
  const { deviceStorage, data, close } = createTestStorage();
  close();

  await data.write('draft', 'Chapter five');

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
