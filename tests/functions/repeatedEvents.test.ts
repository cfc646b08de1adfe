// Without triggers, so that each test decides when an event arrives. The other triggers and the
// scheduled jobs have such a test in their own files.
import '../support/separateProject';

import { toStoredFields } from '../../dev/seed/toStoredFields';
import { onUserUpdated } from '../../functions/src/accounts/onUserUpdated';
import { onBookWritten } from '../../functions/src/books/onBookWritten';
import { applyBlock } from '../../functions/src/social/applyBlock';
import { publishListEntry } from '../../functions/src/social/publishListEntry';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestEvent } from '../support/events';
import { buildBook, buildStartedFields } from '../support/factories';
import { createTestListEntry } from '../support/listEntries';
import { createTestRoom } from '../support/rooms';
import { createFollowedActor, createTestBlock, readFeed } from '../support/social';
import { createStoredUser } from '../support/users';

/** Applies every write first, and then delivers their events in reverse order, twice. */
async function deliverReversedEvents(
  trigger: { run: (event: never) => unknown },
  documentPath: string,
  params: Record<string, string>,
  writes: object[],
) {
  const reference = adminFirestore.doc(documentPath);
  const events = [];
  for (const fields of writes) {
    const before = await reference.get();
    await reference.set(toStoredFields(fields), { merge: true });
    events.unshift({ params, data: { before, after: await reference.get() } });
  }
  for (const event of [...events, ...events]) {
    await trigger.run(event as never);
  }
}

describe('onUserUpdated', () => {
  async function deliverUserEvents(writes: object[]) {
    const { actor, follower } = await createFollowedActor();
    await adminFirestore.doc(`users/${actor.uid}`).update({ listVisibility: 'public' });
    const entry = await createTestListEntry(actor, buildStartedFields());
    await publishListEntry({ before: null, after: entry });
    expect(await readFeed(follower)).toHaveLength(1);

    await deliverReversedEvents(onUserUpdated, `users/${actor.uid}`, { userId: actor.uid }, writes);
    return {
      profile: await readFields(`publicProfiles/${actor.uid}`),
      feed: await readFeed(follower),
    };
  }

  test.each([
    { visibilities: ['private', 'followers'], expectedItemCount: 1 },
    { visibilities: ['private', 'followers', 'private'], expectedItemCount: 0 },
  ])('applies the last of $visibilities', async ({ visibilities, expectedItemCount }) => {
    const { profile, feed } = await deliverUserEvents(
      visibilities.map((listVisibility) => ({ listVisibility })),
    );

    expect(profile).toMatchObject({ listVisibility: visibilities.at(-1) });
    expect(feed).toHaveLength(expectedItemCount);
  });

  test('copies the last handle', async () => {
    const { feed } = await deliverUserEvents([{ handle: 'earlier' }, { handle: 'later' }]);

    expect(feed).toMatchObject([{ actorHandle: 'later' }]);
  });
});

test('onBookWritten keeps the room of a restored book, with its last title', async () => {
  const book = buildBook({ source: 'custom' });
  const room = await createTestRoom(book);
  const customFields = { createdBy: 'creator', createdAt: Date.now(), hidden: false };
  await writeDocument(`books/${book.id}`, { ...book, ...customFields });

  await deliverReversedEvents(onBookWritten, `books/${book.id}`, { bookId: book.id }, [
    { title: 'Earlier', hidden: true },
    { title: 'Later', hidden: false },
  ]);

  expect(await readFields(`rooms/${room.id}`)).toMatchObject({ name: 'Later' });
});

test('a block event that arrives twice releases one seat', async () => {
  const [host, blockedUser, otherUser] = await Promise.all([
    createStoredUser(),
    createStoredUser(),
    createStoredUser(),
  ]);
  const event = await createTestEvent({ host, attendees: [blockedUser, otherUser] });
  const block = await createTestBlock(host, blockedUser);

  await applyBlock(block);
  await applyBlock(block);

  expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 1 });
});
