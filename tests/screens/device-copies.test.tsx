import { createEmbeddedBook, formatLocalDate } from '@inkgrove/domain';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createUserStorage } from '@/lib/storage/createUserStorage';

import { FakeDeviceStorage } from '../../dev/fakes/FakeDeviceStorage';
import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { removeClubMember } from '../../functions/src/clubs/manageMembers';
import { adminFirestore } from '../support/admin';
import { readDeviceText } from '../support/chatDevices';
import { expectTextAbsent } from '../support/chatScreen';
import { startTestClub } from '../support/clubs';
import { createTestEvent } from '../support/events';
import {
  buildBook,
  buildVenueFields,
  createIsolatedPosition,
  createUniqueId,
} from '../support/factories';
import { buildJournalNote } from '../support/factories/journal';
import { holdRequests } from '../support/holdRequests';
import { writeJournalEntries } from '../support/journal';
import { createTestListEntry } from '../support/listEntries';
import { pressByLabel } from '../support/pressByLabel';
import { renderApp } from '../support/renderApp';
import { createReviewer } from '../support/reviews';
import { writeCustomBook } from '../support/rooms';
import { runCallable } from '../support/runCallable';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';
import { waitUntilPasses } from '../support/waitUntil';

type App = Awaited<ReturnType<typeof renderApp>>;

function waitUntilDeviceHolds(app: App, text: string) {
  return waitUntilPasses(() => expect(readDeviceText(app)).toContain(text));
}

async function restartWithHeldRequests(app: App, url: string) {
  holdRequests();
  await app.restart(url);
}

async function openClubWithEvent() {
  const [owner, user] = await Promise.all([
    createStoredUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(owner, [user]);
  await createTestEvent({ host: owner, clubId, title: 'Picnic with lanterns' });
  const app = await renderApp({ user, initialUrl: `/club/${clubId}` });
  await waitUntilDeviceHolds(app, 'Picnic with lanterns');
  return { app, user, clubId };
}

/** The book is outside both the catalog and the user's list. */
async function openReviewedBook() {
  const user = await createStoredUser({ isLinked: true });
  const book = createEmbeddedBook(await writeCustomBook());
  const reviewer = await createReviewer({ book, rating: 5, review: 'Salt in every sentence.' });
  const app = await renderApp({ user, initialUrl: `/book/${book.id}` });
  await waitUntilDeviceHolds(app, 'Salt in every sentence.');
  return { app, user, reviewer, book };
}

async function openMapWithEvent() {
  const user = await createStoredUser();
  const position = createIsolatedPosition(-52);
  const title = createUniqueId('Shore reading ');
  const event = await createTestEvent({ title, ...buildVenueFields(position) });
  const deviceStorage = new FakeDeviceStorage();
  const town = { name: 'Port', population: 0, timeZone: 'UTC', countryCode: 'AQ', region: '' };
  await createUserStorage(deviceStorage, user.uid).data.write('venues/chosenTown', {
    ...town,
    ...position,
  });
  const app = await renderApp({ user, initialUrl: '/meetups', services: { deviceStorage } });
  await screen.findByText(title);
  await pressByLabel('Show map');
  await waitUntilPasses(() =>
    expect(deviceStorage.valuesByKey.get(`inkgrove/${user.uid}/cache/copies/mapEvents`)).toContain(
      title,
    ),
  );
  return { app, event };
}

describe('after a restart with every request held', () => {
  test("a club's home draws with its meetups", async () => {
    const { app, clubId } = await openClubWithEvent();

    await restartWithHeldRequests(app, `/club/${clubId}`);

    expect(await screen.findByText('Picnic with lanterns')).toBeOnTheScreen();
  });

  test('a book page draws with its reviews', async () => {
    const { app, book } = await openReviewedBook();

    await restartWithHeldRequests(app, `/book/${book.id}`);

    expect(await screen.findByText('Salt in every sentence.')).toBeOnTheScreen();
  });

  test('the journal draws', async () => {
    const user = await createStoredUser();
    const { bookId } = await createTestListEntry(user);
    await writeJournalEntries(user, [
      buildJournalNote({ bookId, date: formatLocalDate(Date.now()) }),
    ]);
    const app = await renderApp({ user, initialUrl: '/journal' });
    await screen.findByText('Day streak');

    await restartWithHeldRequests(app, '/journal');

    expect(await screen.findByText('Ask the club.')).toBeOnTheScreen();
  });

  test('the meetup map draws with its pins', async () => {
    const { app, event } = await openMapWithEvent();

    await restartWithHeldRequests(app, '/meetups');
    await pressByLabel('Show map');

    expect(await screen.findByLabelText(`Pin: ${event.title}`)).toBeOnTheScreen();
  });

  test('book suggestions draw', async () => {
    const user = await createStoredUser();
    const book = getCatalogBook('Fourth Wing');
    await createTestListEntry(user, { book, status: 'read', percent: 100 });
    const app = await renderApp({ user, initialUrl: '/discover' });
    await screen.findByText('Next after Fourth Wing');

    await restartWithHeldRequests(app, '/discover');

    expect(await screen.findByText('Next after Fourth Wing')).toBeOnTheScreen();
  });

  test('reader suggestions draw', async () => {
    const user = await createStoredUser({ isLinked: true });
    const book = buildBook();
    await createTestListEntry(user, { book, status: 'read', percent: 100, rating: 5 });
    const { handle } = await createReviewer({ book, rating: 5 });
    const app = await renderApp({ user, initialUrl: '/suggested-readers' });
    await screen.findByText(handle);

    await restartWithHeldRequests(app, '/suggested-readers');

    expect(await screen.findByText(handle)).toBeOnTheScreen();
  });

  test('the review of a reader who has since been blocked is not drawn', async () => {
    const { app, user, reviewer, book } = await openReviewedBook();
    await createTestBlock(user, reviewer);
    await waitUntilDeviceHolds(app, `{"userId":"${reviewer.id}","handle":"Reader-4821"}`);

    await restartWithHeldRequests(app, `/book/${book.id}`);

    await screen.findByText('What readers say');
    expectTextAbsent(/Salt in every sentence/);
  });
});

test("leaving a club removes its meetups from the device's copies", async () => {
  const { app, user, clubId } = await openClubWithEvent();

  await runCallable(removeClubMember, user, { clubId, userId: user.id });

  await waitUntilPasses(() => expect(readDeviceText(app)).not.toContain('Picnic with lanterns'));
});

test("a meetup that is found hidden leaves the device's copies", async () => {
  const { app, event } = await openMapWithEvent();
  await adminFirestore.doc(`events/${event.id}`).update({ hidden: true });

  act(() => router.navigate(`/meetup/${event.id}`));

  await waitUntilPasses(() => expect(readDeviceText(app)).not.toContain(event.title));
});
