import { getRoomMemberId } from '@inkgrove/domain';
import {
  collection,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { buildRoom, createUniqueId } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesMember,
  createRulesUser,
  getFirestoreAs,
  seedDocument,
} from '../support/rules';

const room = buildRoom();

beforeAll(() => seedDocument(`rooms/${room.id}`, room));

function getMemberReference(firestore: Firestore, userId: string, roomId = room.id) {
  return doc(firestore, 'roomMembers', getRoomMemberId(roomId, userId));
}

function writeMembership(firestore: Firestore, userId: string, overrides = {}) {
  const fields = { roomId: room.id, userId, joinedAt: serverTimestamp(), ...overrides };
  return setDoc(getMemberReference(firestore, userId, fields.roomId), fields);
}

function listMemberships(firestore: Firestore, fieldName: string, value: string) {
  return getDocs(
    query(collection(firestore, 'roomMembers'), where(fieldName, '==', value), limit(100)),
  );
}

test('an anonymous user joins a room', async () => {
  const user = await createRulesUser();

  await assertSucceeds(writeMembership(user.firestore, user.uid));
});

test.each([
  ['a room that does not exist', { roomId: 'book-missing' }],
  ['a client time', { joinedAt: new Date(0) }],
  ['an extra field', { role: 'moderator' }],
])('a membership with %s is denied', async (_description, overrides) => {
  const user = await createRulesUser();

  await assertFails(writeMembership(user.firestore, user.uid, overrides));
});

test('a membership under a document id other than {roomId}_{uid} is denied', async () => {
  const { firestore, uid } = await createRulesUser();
  const fields = { roomId: room.id, userId: uid, joinedAt: serverTimestamp() };

  await assertFails(setDoc(getMemberReference(firestore, uid, 'book-other'), fields));
});

test('a user cannot join for another user', async () => {
  const [user, otherUser] = await Promise.all([createRulesUser(), createRulesUser()]);

  await assertFails(writeMembership(user.firestore, otherUser.uid));
});

test('the token of a deleted user cannot join', async () => {
  const uid = createUniqueId('user');

  await assertFails(writeMembership(getFirestoreAs(uid), uid));
});

test('a member lists their own memberships', async () => {
  const member = await createRulesMember(room.id);

  await assertSucceeds(listMemberships(member.firestore, 'userId', member.uid));
});

test("a member cannot read the room's other members", async () => {
  const [member, otherMember] = await Promise.all([
    createRulesMember(room.id),
    createRulesMember(room.id),
  ]);

  await assertFails(getDoc(getMemberReference(member.firestore, otherMember.uid)));
  await assertFails(listMemberships(member.firestore, 'roomId', room.id));
});

test('a member leaves', async () => {
  const member = await createRulesMember(room.id);

  await assertSucceeds(deleteDoc(getMemberReference(member.firestore, member.uid)));
});

test('a user cannot remove another member', async () => {
  const [user, member] = await Promise.all([createRulesUser(), createRulesMember(room.id)]);

  await assertFails(deleteDoc(getMemberReference(user.firestore, member.uid)));
});
