import {
  createRateLimitFields,
  getMessageRateLimitId,
  MAX_MESSAGES_PER_MINUTE,
  SECOND_MS,
} from '@inkgrove/domain';
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { buildMessage, buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesMember,
  type RulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const room = buildRoom();

beforeAll(() => seedDocument(`rooms/${room.id}`, room));

function getRateLimitPath(user: RulesUser) {
  return `rateLimits/${getMessageRateLimitId(user.uid)}`;
}

/** Commits one message for each element; null sends it without a slot. */
function commitMessages(
  author: RulesUser,
  slotIndexes: (number | null)[],
  rateLimitOverrides = {},
) {
  const batch = writeBatch(author.firestore);
  for (const slotIndex of slotIndexes) {
    const message = buildMessage(room.id, { author });
    batch.set(
      doc(author.firestore, `rooms/${room.id}/messages/${message.id}`),
      toStoredFields({ ...message, sentAt: serverTimestamp() }),
    );
    if (slotIndex !== null) {
      const fields = createRateLimitFields(author.uid, message, slotIndex, serverTimestamp());
      batch.set(
        doc(author.firestore, getRateLimitPath(author)),
        { ...fields, ...rateLimitOverrides },
        { merge: true },
      );
    }
  }
  return batch.commit();
}

async function createAuthorWithUsedSlot(ageMs: number) {
  const author = await createRulesMember(room.id);
  await seedDocument(getRateLimitPath(author), { sentTimes: { 0: new Date(Date.now() - ageMs) } });
  return author;
}

test('the last slot takes a message, and there is no slot after it', async () => {
  const author = await createRulesMember(room.id);

  await assertSucceeds(commitMessages(author, [MAX_MESSAGES_PER_MINUTE - 1]));
  await assertFails(commitMessages(author, [MAX_MESSAGES_PER_MINUTE]));
});

test('a slot cannot be used twice in a minute', async () => {
  await assertFails(commitMessages(await createAuthorWithUsedSlot(10 * SECOND_MS), [0]));
});

test('a slot is free after a minute', async () => {
  await assertSucceeds(commitMessages(await createAuthorWithUsedSlot(61 * SECOND_MS), [0]));
});

test.each([
  ['a message without a slot', [null]],
  ['two messages with one slot', [1, null]],
  ['two messages with a slot each', [1, 2]],
])('a batch of %s is denied', async (_description, slotIndexes) => {
  await assertFails(commitMessages(await createAuthorWithUsedSlot(0), slotIndexes));
});

test('using a slot cannot free another', async () => {
  const sentTimes = { 0: new Date(0), 1: serverTimestamp() };

  await assertFails(commitMessages(await createAuthorWithUsedSlot(0), [1], { sentTimes }));
});

test('the owner reads the rate limit, and cannot delete it', async () => {
  const author = await createAuthorWithUsedSlot(0);

  await assertSucceeds(author.getDocument(getRateLimitPath(author)));
  await assertFails(author.deleteDocument(getRateLimitPath(author)));
});

test("a user cannot read another user's rate limit, or an own one of another kind", async () => {
  const [author, user] = await Promise.all([
    createAuthorWithUsedSlot(0),
    createRulesMember(room.id),
  ]);

  await assertFails(user.getDocument(getRateLimitPath(author)));
  await assertFails(user.getDocument(`rateLimits/createBookRoom_${user.uid}`));
});
