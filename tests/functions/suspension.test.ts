import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';
import { collection, getDocs, limit, query, setLogLevel } from 'firebase/firestore';

import { readFields } from '../support/admin';
import { writeBlockAs, writeListEntryAs, writeMessageAs } from '../support/clientWrites';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { createTestEvent, listParticipantIds } from '../support/events';
import { buildEventInput, buildReportRequest } from '../support/factories';
import {
  createMessageTarget,
  readTarget,
  reportAndResolve,
  undoAction,
} from '../support/moderation';
import { createTestMember, createTestRoom } from '../support/rooms';
import { createStoredUser, listNotifications } from '../support/users';

let moderator: TestUser;

beforeAll(async () => {
  // The SDK logs every denied write, which these tests cause on purpose.
  setLogLevel('silent');
  moderator = await createTestUser({ isLinked: true, role: 'moderator' });
});

function suspendUser({ id }: { id: string }) {
  return reportAndResolve(moderator, { type: 'user', id }, 'suspend');
}

async function readSuspensionEnd({ id }: { id: string }): Promise<number> {
  return (await readFields(`users/${id}`))?.suspendedUntil.toMillis();
}

test('Suspend lasts 7 days, hides the message and notifies its author', async () => {
  const author = await createStoredUser();
  const target = await createMessageTarget(author);

  await reportAndResolve(moderator, target, 'suspend');

  expect(((await readSuspensionEnd(author)) - Date.now()) / DAY_MS).toBeCloseTo(7);
  expect(await readTarget(target)).toMatchObject({ hidden: true });
  const types = (await listNotifications(author.id)).map(({ type }) => type);
  expect(types.sort()).toEqual(['account_suspended', 'content_hidden']);
});

test('a token issued before the suspension cannot post until the undo', async () => {
  const room = await createTestRoom();
  const user = await createTestMember(room.id);

  const action = await suspendUser(user);
  await expect(writeMessageAs(user, room.id)).rejects.toMatchObject({ code: 'permission-denied' });

  await undoAction(moderator, action);
  await expect(writeMessageAs(user, room.id)).resolves.toBeUndefined();
});

test('undoing the later of two suspensions leaves the earlier one', async () => {
  const user = await createStoredUser();
  const earlierAction = await suspendUser(user);

  await undoAction(moderator, await suspendUser(user));

  expect(await readSuspensionEnd(user)).toBe(earlierAction.suspendedUntil);
});

test('only the undo that ends the last suspension notifies the user', async () => {
  const user = await createStoredUser();
  const [earlierAction, laterAction] = [await suspendUser(user), await suspendUser(user)];

  await undoAction(moderator, laterAction);
  await undoAction(moderator, earlierAction);

  const types = (await listNotifications(user.id)).map(({ type }) => type);
  expect(types.sort()).toEqual(['account_restored', 'account_suspended', 'account_suspended']);
});

test('a suspended user can delete their data', async () => {
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

  await user.callFunction('requestDeletion', { shouldEraseMessages: false });

  expect(await readFields(`users/${user.uid}`)).toBeNull();
});

describe('a suspended user with a token issued earlier', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await createTestUser({ isLinked: true });
    await suspendUser(user);
  });

  test('keeps their handle', async () => {
    expect(await readFields(`users/${user.uid}`)).toMatchObject({ handle: user.handle });
  });

  test('cannot create an event', async () => {
    const request = { eventId: randomUUID(), input: buildEventInput() };

    await expect(user.callFunction('createEvent', request)).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });

  test('cannot join an event', async () => {
    const { id: eventId } = await createTestEvent();

    await expect(user.callFunction('joinEvent', { eventId })).rejects.toMatchObject({
      details: { reason: 'account_suspended' },
    });
  });

  test('is passed over for a freed seat, and stays on the waitlist', async () => {
    const [attendee, otherAttendee, nextUser] = await Promise.all([
      createTestUser(),
      createStoredUser(),
      createStoredUser(),
    ]);
    const { id: eventId } = await createTestEvent({
      capacity: 2,
      attendees: [otherAttendee, attendee],
      waitlistedUsers: [user, nextUser],
    });

    await attendee.callFunction('leaveEvent', { eventId });

    expect(await listParticipantIds('attendances', eventId)).toEqual([
      otherAttendee.id,
      nextUser.id,
    ]);
    expect(await listParticipantIds('waitlistEntries', eventId)).toEqual([user.id]);
  });

  test('reads messages', async () => {
    const { roomId } = await createMessageTarget();

    const snapshot = await getDocs(
      query(collection(user.firestore, 'rooms', roomId, 'messages'), limit(50)),
    );

    expect(snapshot.size).toBe(1);
  });

  test('adds to their list', async () => {
    await expect(writeListEntryAs(user)).resolves.toBeUndefined();
  });

  test('blocks', async () => {
    await expect(writeBlockAs(user, (await createStoredUser()).id)).resolves.toBeUndefined();
  });

  test('reports', async () => {
    const request = buildReportRequest(await createMessageTarget());

    await expect(user.callFunction('createReport', request)).resolves.toEqual({});
  });
});
