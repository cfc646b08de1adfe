import { fetchAccountData } from '@/features/data-download/api';

import { adminFirestore, writeDocument } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { createTestUser } from '../support/createTestUser';
import { createTestEvent } from '../support/events';
import { createTestListEntry } from '../support/listEntries';
import { createTestMessage, createTestRoom } from '../support/rooms';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';

test("the file holds the user's profile, entries, messages and hosted events' details", async () => {
  const user = await createTestUser({ isLinked: true });
  await createTestListEntry(user, { review: 'Slow, then not.' });
  await createTestMessage((await createTestRoom()).id, { author: user, body: 'Chapter 5!' });
  const event = await createTestEvent({ host: user, startsAt: Date.parse('2098-04-28T16:30Z') });
  await writeDocument(`eventDirections/${event.id}`, { text: 'The side door' });

  expect(JSON.parse(await fetchAccountData(user.firebase))).toMatchObject({
    users: [{ id: user.id, handle: user.handle }],
    listEntries: [{ review: 'Slow, then not.' }],
    messages: [{ body: 'Chapter 5!' }],
    events: [{ startsAt: '2098-04-28T16:30:00.000Z' }],
    eventDirections: [{ id: event.id, text: 'The side door' }],
  });
});

test('the file holds what the user shares with a club, and not what other members do', async () => {
  const [user, member] = await Promise.all([
    createTestUser({ isLinked: true }),
    createStoredUser({ isLinked: true }),
  ]);
  const { clubId } = await startTestClub(user, [member]);

  const { clubs, clubMembers } = JSON.parse(await fetchAccountData(user.firebase));

  expect(clubMembers).toMatchObject([{ id: clubId, userId: user.id, ratings: {}, votedIds: [] }]);
  expect(JSON.stringify(clubs)).not.toContain(member.id);
});

test('the file does not reveal who has blocked the user', async () => {
  const [user, blocker] = await Promise.all([createTestUser(), createStoredUser()]);
  await createTestBlock(blocker, user);

  expect(await fetchAccountData(user.firebase)).not.toContain(blocker.id);
});

test('an account that is larger than one page is downloaded whole', async () => {
  const user = await createTestUser();
  const batch = adminFirestore.batch();
  for (let index = 0; index < 150; index += 1) {
    batch.set(adminFirestore.doc(`entryCovers/${user.id}_book-${index}`), {
      userId: user.id,
      jpegBase64: 'A'.repeat(25_000),
    });
  }
  await batch.commit();

  const { entryCovers } = JSON.parse(await fetchAccountData(user.firebase));

  expect(new Set(entryCovers.map(({ id }: { id: string }) => id)).size).toBe(150);
  expect(entryCovers).toHaveLength(150);
});
