import {
  type Book,
  changeProgress,
  changeStatus,
  LIST_STATUSES,
  type ListEntry,
} from '@inkgrove/domain';
import fc from 'fast-check';

import type { ReadingListState } from '@/features/reading-list/store';

import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { getListState, waitUntilListLoaded, waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntil } from '../support/waitUntil';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_260_314);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);
const RUN_TIMEOUT_MS = 40_000;

jest.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);

const commandArbitrary = fc.record({
  deviceName: fc.constantFrom('phone', 'tablet'),
  bookName: fc.constantFrom('novel', 'memoir'),
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('setPage', 'setStatus', 'setRating', 'toggleRemoved') },
    { weight: 1, arbitrary: fc.constantFrom('disconnect', 'reconnect', 'restart', 'awaitSync') },
  ),
  page: fc.integer({ min: 1, max: 300 }),
  status: fc.constantFrom(...LIST_STATUSES),
  rating: fc.integer({ min: 1, max: 5 }),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Makes the edit that the device's screen would allow, and returns the fields it must set. */
async function editList(
  list: ReadingListState,
  book: Book,
  { type, page, status, rating }: Command,
) {
  const entry = list.entriesByBookId.get(book.id);
  if (type === 'toggleRemoved' && entry !== undefined) {
    await (entry.deletedAt === null ? list.removeEntry(book.id) : list.restoreEntry(book.id));
    return { deletedAt: entry.deletedAt === null ? expect.any(Number) : null };
  }
  if (entry?.deletedAt !== null) {
    await list.addBook(book);
    return { deletedAt: null };
  }
  if (type === 'setRating') {
    await list.editEntry(book.id, () => ({ rating }));
    return { rating };
  }
  if (type === 'setPage' && entry.status !== 'read') {
    await list.editEntry(book.id, (current, today) =>
      changeProgress(current, { unit: 'pages', value: page }, today),
    );
    return { status: 'reading', currentPage: page } as const;
  }
  await list.editEntry(book.id, (current, today) => changeStatus(current, status, today));
  return { status };
}

/** Returns the expected fields of the command's edit, or null when it edited nothing. */
async function runCommand(
  device: TestDevice,
  book: Book,
  command: Command,
): Promise<Partial<ListEntry> | null> {
  switch (command.type) {
    case 'disconnect':
    case 'reconnect':
      device.connectivity.setOnline(command.type === 'reconnect');
      return null;
    case 'restart':
      await device.restart();
      await waitUntilListLoaded(device);
      return null;
    case 'awaitSync':
      device.connectivity.setOnline(true);
      await waitUntilListSynced(device);
      return null;
  }
  const readUpdatedAt = () => getListState(device).entriesByBookId.get(book.id)?.updatedAt ?? 0;
  const previousUpdatedAt = readUpdatedAt();
  const expectedFields = await editList(getListState(device), book, command);
  const updatedAt = readUpdatedAt();
  // Two edits in one millisecond would have no defined order.
  await waitUntil(() => Date.now() > updatedAt, { intervalMs: 1 });
  return updatedAt === previousUpdatedAt ? null : { ...expectedFields, updatedAt };
}

test('two devices converge on the latest edit through disconnects and restarts', async () => {
  const user = await createTestUser();
  const devices = { phone: await openTestDevice(user), tablet: await openTestDevice(user) };

  async function syncDevices() {
    Object.values(devices).forEach((device) => device.connectivity.setOnline(true));
    await Promise.all(Object.values(devices).map(waitUntilListSynced));
    // The emulator can omit a write that overlaps the registration of a listener.
    await Promise.all(Object.values(devices).map((device) => getListState(device).restartSync()));
  }

  async function expectConvergence(commands: Command[]) {
    const books = { novel: buildBook(), memoir: buildBook() };
    const latestEditsByBookId = new Map<string, Partial<ListEntry>>();
    for (const command of commands) {
      const book = books[command.bookName];
      const expectedFields = await runCommand(devices[command.deviceName], book, command);
      if (expectedFields !== null) {
        latestEditsByBookId.set(book.id, expectedFields);
      }
    }

    await syncDevices();

    for (const [bookId, expectedFields] of latestEditsByBookId) {
      await waitUntil(async () => {
        const serverEntry = await readListEntry(user, bookId);
        expect(serverEntry).toMatchObject(expectedFields);
        expect(getListState(devices.phone).entriesByBookId.get(bookId)).toEqual(serverEntry);
        expect(getListState(devices.tablet).entriesByBookId.get(bookId)).toEqual(serverEntry);
      });
    }
  }

  await syncDevices();
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 12, maxLength: 30 });
  // Shrinking is off: each failing run takes a whole `waitUntil` timeout.
  await fc.assert(fc.asyncProperty(commandsArbitrary, expectConvergence), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
