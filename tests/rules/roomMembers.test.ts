import { getRoomMemberId } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildRoom, createUniqueId } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesMember,
  createRulesUser,
  type RulesClient,
  seedDocument,
} from '../support/rules';

const room = buildRoom();

beforeAll(() => seedDocument(`rooms/${room.id}`, room));

function getMemberPath(userId: string, roomId = room.id) {
  return `roomMembers/${getRoomMemberId(roomId, userId)}`;
}

function writeMembership(client: RulesClient, userId: string, overrides = {}) {
  const fields = { roomId: room.id, userId, joinedAt: serverTimestamp(), ...overrides };
  return client.setDocument(getMemberPath(userId, fields.roomId), fields);
}

test('an anonymous user joins a room', async () => {
  const user = await createRulesUser();

  await assertSucceeds(writeMembership(user, user.uid));
});

test.each([
  ['a room that does not exist', { roomId: 'book-missing' }],
  ['a client time', { joinedAt: new Date(0) }],
  ['an extra field', { role: 'moderator' }],
])('a membership with %s is denied', async (_description, overrides) => {
  const user = await createRulesUser();

  await assertFails(writeMembership(user, user.uid, overrides));
});

test('a membership under a document id other than {roomId}_{uid} is denied', async () => {
  const user = await createRulesUser();
  const fields = { roomId: room.id, userId: user.uid, joinedAt: serverTimestamp() };

  await assertFails(user.setDocument(getMemberPath(user.uid, 'book-other'), fields));
});

test('a user cannot join for another user', async () => {
  const [user, otherUser] = await Promise.all([createRulesUser(), createRulesUser()]);

  await assertFails(writeMembership(user, otherUser.uid));
});

test('the token of a deleted user cannot join', async () => {
  const uid = createUniqueId('user');

  await assertFails(writeMembership(createRulesClient(uid), uid));
});

test('a member cannot rewrite the membership', async () => {
  const member = await createRulesMember(room.id);

  await assertFails(writeMembership(member, member.uid));
});

test('a member gets and lists their own memberships', async () => {
  const member = await createRulesMember(room.id);

  await assertSucceeds(member.getDocument(getMemberPath(member.uid)));
  await assertSucceeds(member.listDocuments('roomMembers', { userId: member.uid }));
});

test("a member cannot read the room's other members", async () => {
  const [member, otherMember] = await Promise.all([
    createRulesMember(room.id),
    createRulesMember(room.id),
  ]);

  await assertFails(member.getDocument(getMemberPath(otherMember.uid)));
  await assertFails(member.listDocuments('roomMembers', { roomId: room.id }));
});

test('a member leaves', async () => {
  const member = await createRulesMember(room.id);

  await assertSucceeds(member.deleteDocument(getMemberPath(member.uid)));
});

test('a user cannot remove another member', async () => {
  const [user, member] = await Promise.all([createRulesUser(), createRulesMember(room.id)]);

  await assertFails(user.deleteDocument(getMemberPath(member.uid)));
});
