import {
  type Book,
  changeProgress,
  changeStatus,
  LIST_STATUSES,
  type ListEntryChanges,
} from '@inkgrove/domain';
import fc from 'fast-check';

import { createTestUser } from '../support/createTestUser';
import { buildBook } from '../support/factories';
import { getListState, waitUntilListLoaded, waitUntilListSynced } from '../support/listDevices';
import { readListEntry } from '../support/listEntries';
import { openTestDevice, type TestDevice } from '../support/openTestDevice';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

const SEED = Number(process.env.PROPERTY_SEED ?? 20_260_314);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);
const RUN_TIMEOUT_MS = 40_000;

jest.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);

const commandArbitrary = fc.record({
  deviceName: fc.constantFrom('phone', 'tablet'),
  bookName: fc.constantFrom('novel', 'memoir'),
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom('setPage', 'setStatus', 'toggleRemoved') },
    {
      weight: 3,
      arbitrary: fc.constantFrom('setRating', 'setPageCount', 'setReview', 'setReview'),
    },
    {
      weight: 3,
      arbitrary: fc.constantFrom('disconnect', 'disconnect', 'reconnect', 'restart', 'awaitSync'),
    },
  ),
  page: fc.integer({ min: 1, max: 300 }),
  status: fc.constantFrom(...LIST_STATUSES),
});
type Command = typeof commandArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the commands of one run did to one book. */
interface BookHistory {
  book: Book;
  /** The last value written to each field that merges by time alone. */
  latestFields: ListEntryChanges;
  /** The review texts that no edit replaced while its device showed them. */
  unreplacedTexts: Set<string>;
}

function createBookHistory(): BookHistory {
  return { book: buildBook(), latestFields: {}, unreplacedTexts: new Set() };
}

/** Makes the edit that the device's screen would allow. `commandIndex` makes each value unique. */
async function editList(
  device: TestDevice,
  history: BookHistory,
  { type, page, status }: Command,
  commandIndex: number,
) {
  const { book, unreplacedTexts } = history;
  const list = getListState(device);
  const entry = list.entriesByBookId.get(book.id);
  const setFields = (fields: ListEntryChanges) => {
    Object.assign(history.latestFields, fields);
    return list.editEntry(book.id, () => fields);
  };

  if (entry?.deletedAt !== null) {
    return list.addBook(book);
  }
  switch (type) {
    case 'toggleRemoved':
      return list.removeEntry(book.id);
    case 'setRating':
      return setFields({ rating: (commandIndex + 1) / 10 });
    case 'setPageCount':
      return setFields({ totalPages: 301 + commandIndex });
    case 'setReview': {
      const review = `Review ${commandIndex}`;
      unreplacedTexts.delete(entry.review ?? '');
      unreplacedTexts.add(review);
      return setFields({ review });
    }
    case 'setPage':
      return list.editEntry(book.id, (current, today) =>
        changeProgress(current, { unit: 'pages', value: page }, today),
      );
    default:
      return list.editEntry(book.id, (current, today) => changeStatus(current, status, today));
  }
}

async function runCommand(
  device: TestDevice,
  history: BookHistory,
  command: Command,
  commandIndex: number,
) {
  switch (command.type) {
    case 'disconnect':
    case 'reconnect':
      device.connectivity.setOnline(command.type === 'reconnect');
      return;
    case 'restart':
      await device.restart();
      await waitUntilListLoaded(device);
      return;
    case 'awaitSync':
      device.connectivity.setOnline(true);
      await waitUntilListSynced(device);
      return;
  }
  await editList(device, history, command, commandIndex);
  // Two edits in one millisecond would have no defined order.
  const editTime = Date.now();
  await waitUntil(() => Date.now() > editTime, { intervalMs: 1 });
}

test('two devices converge through disconnects and restarts, and lose no review text', async () => {
  const user = await createTestUser();
  const devices = { phone: await openTestDevice(user), tablet: await openTestDevice(user) };

  async function syncDevices() {
    Object.values(devices).forEach((device) => device.connectivity.setOnline(true));
    await Promise.all(Object.values(devices).map(waitUntilListSynced));
    // The emulator can omit a write that overlaps the registration of a listener.
    await Promise.all(Object.values(devices).map((device) => getListState(device).restartSync()));
  }

  async function expectBookConverged({ book, latestFields, unreplacedTexts }: BookHistory) {
    const serverEntry = await readListEntry(user, book.id);
    const lists = Object.values(devices).map(getListState);
    const offeredTexts = lists
      .flatMap(({ displacedReviews }) => displacedReviews)
      .filter(({ bookId }) => bookId === book.id)
      .map(({ review }) => review);

    expect(lists.map((list) => list.entriesByBookId.get(book.id) ?? null)).toEqual([
      serverEntry,
      serverEntry,
    ]);
    expect(serverEntry ?? {}).toMatchObject(latestFields);
    expect([serverEntry?.review, ...offeredTexts]).toEqual(
      expect.arrayContaining([...unreplacedTexts]),
    );
  }

  async function expectConvergence(commands: Command[]) {
    const histories = { novel: createBookHistory(), memoir: createBookHistory() };
    for (const [index, command] of commands.entries()) {
      await runCommand(devices[command.deviceName], histories[command.bookName], command, index);
    }

    await syncDevices();

    for (const history of Object.values(histories)) {
      await waitUntilPasses(() => expectBookConverged(history));
    }
  }

  await syncDevices();
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 20, maxLength: 40 });
  // Shrinking is off: each failing run takes a whole `waitUntil` timeout.
  await fc.assert(fc.asyncProperty(commandsArbitrary, expectConvergence), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
