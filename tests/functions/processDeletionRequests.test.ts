import '../support/separateProject';

import { WriteBatch } from 'firebase-admin/firestore';

import { createAccount } from '../../dev/seed/createAccount';
import { DELETION_POLICIES } from '../../functions/src/deletion/deletionPolicies';
import {
  processDeletionRequest,
  processPendingDeletionRequests,
} from '../../functions/src/deletion/processDeletionRequests';
import { startDeletion } from '../../functions/src/deletion/startDeletion';
import { countDocuments, getMessageCollection } from '../../functions/src/lib/documents';
import { adminFirestore, readFields } from '../support/admin';
import { populateUserData } from '../support/deletion/populateUserData';
import { listRetentions, scanDatabase } from '../support/deletion/scanDatabase';
import { listParticipantIds } from '../support/events';
import { buildUser, createUniqueEmail } from '../support/factories';
import { createTestMessages, createTestRoom, readStoredMessages } from '../support/rooms';
import { createStoredUser, listNotifications } from '../support/users';

const POLICY_ROWS = Object.entries(DELETION_POLICIES);
const EXPECTED_RETENTIONS = POLICY_ROWS.flatMap(([collectionId, policy]) =>
  policy.action === 'retain' ? [`${collectionId}: ${policy.retentionDays} days`] : [],
).sort();

afterEach(() => jest.restoreAllMocks());

async function createPopulatedUser() {
  const user = buildUser({ isAnonymous: false });
  const email = createUniqueEmail();
  await createAccount(user, email);
  return { ...user, email, ...(await populateUserData(user)) };
}

async function scanCollectionIds(user: Parameters<typeof scanDatabase>[0]) {
  return new Set((await scanDatabase(user)).map(({ ref }) => ref.parent.id));
}

function failCommitsWhen(shouldFail: () => Promise<boolean>) {
  const { commit } = WriteBatch.prototype;
  return jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(async function (
    this: WriteBatch,
  ) {
    if (await shouldFail()) {
      throw new Error('connection reset');
    }
    return commit.call(this);
  });
}

test('populateUserData and a request fill every collection that can identify a user', async () => {
  const user = await createPopulatedUser();
  const populatedIds = await scanCollectionIds(user);
  await startDeletion(user.id, false);

  const collectionIds = new Set([...populatedIds, ...(await scanCollectionIds(user))]);

  const expectedIds = POLICY_ROWS.filter(([, { action }]) => action !== 'none').map(([id]) => id);
  expect([...collectionIds].sort()).toEqual(expectedIds.sort());
});

test('a request removes the user, profile, handle and e-mail address before the job runs', async () => {
  const user = buildUser({ isAnonymous: false });
  const email = createUniqueEmail();
  await createAccount(user, email);

  await startDeletion(user.id, false);

  expect(await scanCollectionIds({ ...user, email })).toEqual(new Set(['deletionRequests']));
});

describe('after the job, for a user with data in every collection', () => {
  let user: Awaited<ReturnType<typeof createPopulatedUser>>;

  beforeAll(async () => {
    user = await createPopulatedUser();
    await startDeletion(user.id, false);
    await processDeletionRequest(user.id, Date.now());
  });

  test('the uid, handle and e-mail address remain only in records with a retention period', async () => {
    expect(await listRetentions(user)).toEqual(EXPECTED_RETENTIONS);
  });

  test('a message stays under "Deleted reader", without uid or level', async () => {
    expect(await readStoredMessages(user.roomId)).toContainEqual(
      expect.objectContaining({
        body: 'Mine too.',
        authorHandle: 'Deleted reader',
        authorId: null,
        authorLevel: null,
      }),
    );
  });

  test('a seat goes to the first waitlisted user', async () => {
    expect(await listParticipantIds('attendances', user.fullEventId)).toContain(user.peer.uid);
    expect(await readFields(`events/${user.fullEventId}`)).toMatchObject({
      attendeeCount: 2,
      waitlistCount: 0,
    });
  });

  test('a hosted event is cancelled, and loses its description and link', async () => {
    expect(await readFields(`events/${user.hostedEventId}`)).toMatchObject({
      status: 'cancelled',
      hostHandle: 'Deleted reader',
      description: '',
    });
    expect(await readFields(`eventOnlineUrls/${user.hostedEventId}`)).toBeNull();
  });

  test('a custom book stays without its creator', async () => {
    expect(await readFields(`books/${user.bookId}`)).toMatchObject({
      createdBy: null,
      hidden: false,
    });
  });
});

test('the schedule finishes a job that was interrupted halfway through 2,000 messages', async () => {
  const user = await createPopulatedUser();
  const room = await createTestRoom();
  await createTestMessages(room.id, 2000, { author: user });
  const countDetachedMessages = () =>
    countDocuments(getMessageCollection(room.id).where('authorHandle', '==', 'Deleted reader'));
  await startDeletion(user.id, false);
  // The user's one other message can fall into any batch.
  const commitSpy = failCommitsWhen(async () => (await countDetachedMessages()) >= 999);
  await expect(processDeletionRequest(user.id, Date.now())).rejects.toThrow('connection reset');
  commitSpy.mockRestore();
  expect(await countDetachedMessages()).toBeLessThanOrEqual(1000);

  await processPendingDeletionRequests(Date.now());

  expect(await countDetachedMessages()).toBe(2000);
  expect(await listRetentions(user)).toEqual(EXPECTED_RETENTIONS);
});

test('a repeated job frees a seat once and sends each notification once', async () => {
  const user = await createPopulatedUser();
  await startDeletion(user.id, false);
  await processDeletionRequest(user.id, Date.now());
  await adminFirestore.doc(`deletionRequests/${user.id}`).update({ status: 'pending' });

  await processDeletionRequest(user.id, Date.now());

  const types = (await listNotifications(user.peer.id)).map(({ type }) => type);
  expect(types.sort()).toEqual(['club_transferred', 'event_cancelled', 'event_waitlist_promoted']);
  expect(await readFields(`events/${user.fullEventId}`)).toMatchObject({ attendeeCount: 2 });
});

test('the job starts the deletion of an account that was merged into the user', async () => {
  const [user, mergedUser] = await Promise.all([createStoredUser(), createStoredUser()]);
  await adminFirestore.doc(`users/${mergedUser.id}`).update({ mergedIntoId: user.id });
  await startDeletion(user.id, true);

  await processDeletionRequest(user.id, Date.now());

  expect(await readFields(`users/${mergedUser.id}`)).toBeNull();
  expect(await readFields(`deletionRequests/${mergedUser.id}`)).toMatchObject({
    status: 'pending',
    shouldEraseMessages: true,
  });
});
