import { type ListEntry, listEntrySchema } from '@inkgrove/domain';

import { createUserStorage } from '@/lib/storage/createUserStorage';

import { FakeDeviceStorage } from '../../../../dev/fakes/FakeDeviceStorage';
import { buildListEntry } from '../../../../tests/support/factories';
import { createListCache } from './createListCache';

const CHECKPOINT = { cursor: { syncedAt: 1000, id: 'ana_last' }, isComplete: true };

function buildEntries(count: number, overrides: Partial<ListEntry> = {}) {
  return Array.from({ length: count }, () =>
    buildListEntry({ userId: 'ana', updatedAt: 1000, ...overrides }),
  );
}

async function openCache(deviceStorage: FakeDeviceStorage) {
  const cache = createListCache(createUserStorage(deviceStorage, 'ana').cache, () => undefined, {
    keyPrefix: 'list',
    entrySchema: listEntrySchema,
  });
  await cache.loadEntries();
  return cache;
}

async function createFilledCache(entries: ListEntry[]) {
  const deviceStorage = new FakeDeviceStorage();
  const cache = await openCache(deviceStorage);
  await cache.mergeEntries(entries);
  await cache.saveCheckpoint(CHECKPOINT);
  return { deviceStorage, cache };
}

function getLargestValueBytes(deviceStorage: FakeDeviceStorage) {
  return Math.max(
    ...[...deviceStorage.valuesByKey.values()].map((value) => Buffer.byteLength(value)),
  );
}

afterEach(() => jest.restoreAllMocks());

test('a restart restores the entries and the checkpoint', async () => {
  const entries = buildEntries(150);
  const { deviceStorage } = await createFilledCache(entries);

  const cache = await openCache(deviceStorage);

  expect([...cache.entriesByBookId.values()]).toEqual(entries);
  expect(cache.getCheckpoint()).toEqual(CHECKPOINT);
});

test('an older version does not replace a newer one', async () => {
  const entry = buildListEntry({ userId: 'ana', rating: 5, updatedAt: 2000 });
  const { cache } = await createFilledCache([entry]);

  await cache.mergeEntries([{ ...entry, rating: 1, updatedAt: 1000 }]);

  expect(cache.entriesByBookId.get(entry.bookId)?.rating).toBe(5);
});

test('a server change that keeps updatedAt replaces the entry', async () => {
  const entry = buildListEntry({ userId: 'ana', review: 'Hidden later.', syncedAt: 1000 });
  const { cache } = await createFilledCache([entry]);

  await cache.mergeEntries([{ ...entry, review: null, syncedAt: 2000 }]);

  expect(cache.entriesByBookId.get(entry.bookId)?.review).toBeNull();
});

test('one edit in 20,000 entries rewrites less than 50 kB', async () => {
  const editedEntry = buildListEntry({ userId: 'ana', updatedAt: 1000 });
  const { deviceStorage, cache } = await createFilledCache([editedEntry, ...buildEntries(19_999)]);
  const setItem = jest.spyOn(deviceStorage, 'setItem');

  await cache.mergeEntries([{ ...editedEntry, rating: 4, updatedAt: 2000 }]);

  expect(setItem).toHaveBeenCalledTimes(2);
  expect(setItem.mock.calls.map(([, value]) => value).join('').length).toBeLessThan(50_000);
});

describe('when every entry gains a review of the maximum length', () => {
  const review = '書'.repeat(20_000);
  let deviceStorage: FakeDeviceStorage;

  beforeAll(async () => {
    const entries = buildEntries(130);
    const filledCache = await createFilledCache(entries);
    await filledCache.cache.mergeEntries(
      entries.map((entry) => ({ ...entry, review, updatedAt: 2000 })),
    );
    deviceStorage = filledCache.deviceStorage;
  });

  test('no key exceeds 250 kB', () => {
    expect(getLargestValueBytes(deviceStorage)).toBeLessThan(250_000);
  });

  test('a restart restores every review', async () => {
    const cache = await openCache(deviceStorage);

    expect(
      [...cache.entriesByBookId.values()].filter((entry) => entry.review === review),
    ).toHaveLength(130);
  });
});

test('a corrupt chunk keeps the other entries and resets the checkpoint', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { deviceStorage } = await createFilledCache(buildEntries(150));
  deviceStorage.valuesByKey.set('inkgrove/ana/cache/list/chunks/1', '{"version":1,"val');

  const cache = await openCache(deviceStorage);

  expect(cache.entriesByBookId.size).toBe(86);
  expect(cache.getCheckpoint()).toEqual({ cursor: null, isComplete: false });
});

test('full storage keeps the entries in memory and stores no checkpoint', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { deviceStorage, cache } = await createFilledCache(buildEntries(10));
  deviceStorage.capacity = deviceStorage.calculateSize();

  await cache.mergeEntries(buildEntries(10));
  await cache.saveCheckpoint(CHECKPOINT);

  expect(cache.entriesByBookId.size).toBe(20);
  expect((await openCache(deviceStorage)).getCheckpoint().cursor).toBeNull();
});
