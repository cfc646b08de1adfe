// In the shared project, the concurrent awards would contend with other tests' transactions.
import '../support/separateProject';

import { awardStars, type StarAward } from '../../functions/src/stars/awardStars';
import { adminFirestore, readFields } from '../support/admin';
import { createUniqueId } from '../support/factories';
import { createStoredUser, listStarEvents, readStars } from '../support/users';

const LAST_MINUTE_OF_DAY = Date.UTC(2026, 2, 1, 23, 59);

function buildAward(userId: string, overrides: Partial<StarAward> = {}): StarAward {
  return {
    userId,
    action: 'add_book',
    targetId: createUniqueId(),
    targetTitle: 'Dune',
    ...overrides,
  };
}

function awardMessage(userId: string, occurredAt = LAST_MINUTE_OF_DAY) {
  return awardStars(buildAward(userId, { action: 'send_message', occurredAt }));
}

async function createUserWithMessageStars(messageCount: number, timeZone = 'UTC') {
  const { uid } = await createStoredUser({ timeZone });
  for (let index = 0; index < messageCount; index += 1) {
    await awardMessage(uid);
  }
  return uid;
}

test.each([
  ['add_book', 1],
  ['finish_book', 5],
  ['send_message', 1],
  ['join_room', 2],
  ['attend_event', 10],
  ['host_event', 15],
] as const)('awardStars gives %s %i stars and records the event', async (action, points) => {
  const { uid } = await createStoredUser();

  await awardStars(buildAward(uid, { action }));

  expect(await readStars({ uid })).toBe(points);
  expect(await listStarEvents(uid)).toMatchObject([{ action, points, targetTitle: 'Dune' }]);
});

test('awardStars raises the level on the user and the public profile', async () => {
  const { uid } = await createStoredUser({ isLinked: true, stars: 49 });

  await awardStars(buildAward(uid));

  expect(await readFields(`users/${uid}`)).toMatchObject({ stars: 50, level: 2 });
  expect(await readFields(`publicProfiles/${uid}`)).toMatchObject({ stars: 50, level: 2 });
});

test('awardStars creates no public profile for an anonymous user', async () => {
  const { uid } = await createStoredUser();

  await awardStars(buildAward(uid));

  expect(await readFields(`publicProfiles/${uid}`)).toBeNull();
});

test('awardStars awards a target once when run twice at the same time', async () => {
  const { uid } = await createStoredUser();
  const award = buildAward(uid, { action: 'finish_book' });

  await Promise.all([awardStars(award), awardStars(award)]);

  expect(await readStars({ uid })).toBe(5);
});

test('awardStars awards one target to each user', async () => {
  const users = await Promise.all([createStoredUser(), createStoredUser()]);
  const targetId = createUniqueId('book');

  await Promise.all(users.map(({ uid }) => awardStars(buildAward(uid, { targetId }))));

  expect(await Promise.all(users.map(readStars))).toEqual([1, 1]);
});

test('awardStars gives one star to two concurrent messages after the 9th of a day', async () => {
  const uid = await createUserWithMessageStars(9);

  await Promise.all([awardMessage(uid), awardMessage(uid)]);

  expect(await readStars({ uid })).toBe(10);
});

test.each([
  ['UTC', Date.UTC(2026, 2, 2)],
  ['America/Los_Angeles', Date.UTC(2026, 2, 2, 8)],
  ['Asia/Kolkata', Date.UTC(2026, 2, 2, 18, 30)],
])('the message cap resets at midnight in %s', async (timeZone, midnight) => {
  const uid = await createUserWithMessageStars(10, timeZone);

  await awardMessage(uid, midnight - 1);
  expect(await readStars({ uid })).toBe(10);
  await awardMessage(uid, midnight);

  expect(await readStars({ uid })).toBe(11);
});

test('a change of time zone within one date does not reset the message cap', async () => {
  const uid = await createUserWithMessageStars(10, 'Asia/Tokyo');
  await adminFirestore.doc(`users/${uid}`).update({ timeZone: 'UTC' });

  await awardMessage(uid, Date.UTC(2026, 2, 2, 0, 30));

  expect(await readStars({ uid })).toBe(10);
});

test('the message cap does not limit other actions', async () => {
  const uid = await createUserWithMessageStars(10);

  await awardStars(buildAward(uid, { action: 'join_room', occurredAt: LAST_MINUTE_OF_DAY }));

  expect(await readStars({ uid })).toBe(12);
});

test('add_book has no daily cap', async () => {
  const { uid } = await createStoredUser();

  for (let index = 0; index < 11; index += 1) {
    await awardStars(buildAward(uid, { occurredAt: LAST_MINUTE_OF_DAY }));
  }

  expect(await readStars({ uid })).toBe(11);
});

test('other actions do not count toward the message cap', async () => {
  const uid = await createUserWithMessageStars(9);
  await awardStars(buildAward(uid, { action: 'join_room', occurredAt: LAST_MINUTE_OF_DAY }));

  await awardMessage(uid);

  expect(await readStars({ uid })).toBe(12);
});

test('awardStars writes nothing for a user under deletion', async () => {
  const uid = createUniqueId('user');

  await awardStars(buildAward(uid));

  expect(await readFields(`users/${uid}`)).toBeNull();
  expect(await listStarEvents(uid)).toEqual([]);
});
