import { DAY_MS, getReactionId, REACTION_TYPES } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildBlock, buildMessage, buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesMember,
  createRulesUser,
  type RulesUser,
  seedDocument,
} from '../support/rules';

const room = buildRoom();
const message = buildMessage(room.id);

beforeAll(async () => {
  await seedDocument(`rooms/${room.id}`, room);
  await seedDocument(`rooms/${room.id}/messages/${message.id}`, message);
});

function getReactionPath(userId: string, messageId = message.id) {
  return `reactions/${getReactionId(room.id, messageId, userId)}`;
}

function buildReactionFields(userId: string) {
  return {
    roomId: room.id,
    messageId: message.id,
    userId,
    type: 'love',
    createdAt: serverTimestamp(),
  };
}

function writeReaction(caller: RulesUser, overrides = {}) {
  const fields = { ...buildReactionFields(caller.uid), ...overrides };
  return caller.setDocument(getReactionPath(fields.userId, fields.messageId), fields);
}

test('a member creates, changes, reads and deletes their reaction', async () => {
  const member = await createRulesMember(room.id);

  await assertSucceeds(writeReaction(member));
  await assertSucceeds(writeReaction(member, { type: 'laugh' }));
  await assertSucceeds(member.getDocument(getReactionPath(member.uid)));
  await assertSucceeds(member.deleteDocument(getReactionPath(member.uid)));
});

test.each(REACTION_TYPES)('a member reacts with %s', async (type) => {
  await assertSucceeds(writeReaction(await createRulesMember(room.id), { type }));
});

test.each([
  ['an unknown type', { type: 'angry' }],
  ['a message that does not exist', { messageId: 'missing' }],
  ["another user's id", { userId: 'otheruser' }],
  ['an extra field', { weight: 10 }],
  ['a client time', { createdAt: new Date(0) }],
])('a reaction with %s is denied', async (_description, overrides) => {
  await assertFails(writeReaction(await createRulesMember(room.id), overrides));
});

test('a second reaction under another document id is denied', async () => {
  const member = await createRulesMember(room.id);

  await assertFails(
    member.setDocument(`reactions/second_${member.uid}`, buildReactionFields(member.uid)),
  );
});

test('a user who has not joined cannot react', async () => {
  await assertFails(writeReaction(await createRulesUser()));
});

test('a member whom the author has blocked cannot react', async () => {
  const member = await createRulesMember(room.id);
  const block = buildBlock(message.authorId ?? '', member.uid);
  await seedDocument(`blocks/${block.id}`, block);

  await assertFails(writeReaction(member));
});

test("a member reacts to a deleted user's message", async () => {
  await seedDocument(`rooms/${room.id}/messages/detached`, { ...message, authorId: null });

  await assertSucceeds(writeReaction(await createRulesMember(room.id), { messageId: 'detached' }));
});

test('a suspended member cannot react', async () => {
  await assertFails(
    writeReaction(await createRulesMember(room.id, { suspendedUntil: Date.now() + DAY_MS })),
  );
});

test("a member can neither read nor delete another user's reaction", async () => {
  const [owner, member] = await Promise.all([
    createRulesMember(room.id),
    createRulesMember(room.id),
  ]);
  await writeReaction(owner);

  await assertFails(member.getDocument(getReactionPath(owner.uid)));
  await assertFails(member.deleteDocument(getReactionPath(owner.uid)));
});

test('a user lists only their own reactions', async () => {
  const user = await createRulesUser();

  await assertSucceeds(user.listDocuments('reactions', { userId: user.uid }));
  await assertFails(user.listDocuments('reactions', { userId: 'otheruser' }));
});
