import { DAY_MS, getRoomMemberId } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesMember,
  createRulesUser,
  seedDocument,
} from '../support/rules';

const room = buildRoom();

beforeAll(() => seedDocument(`rooms/${room.id}`, room));

function getMemberPath(userId: string) {
  return `roomMembers/${getRoomMemberId(room.id, userId)}`;
}

test('a client cannot create its membership, which would bypass the limit on joined rooms', async () => {
  const user = await createRulesUser();
  const fields = { roomId: room.id, userId: user.uid, joinedAt: serverTimestamp() };

  await assertFails(user.setDocument(getMemberPath(user.uid), fields));
});

describe('the read position', () => {
  test('moves forward only', async () => {
    const member = await createRulesMember(room.id);

    await assertSucceeds(
      member.updateDocument(getMemberPath(member.uid), { lastReadAt: new Date(2000) }),
    );
    await assertFails(
      member.updateDocument(getMemberPath(member.uid), { lastReadAt: new Date(1000) }),
    );
  });

  test('is added to a membership that was stored without one', async () => {
    const user = await createRulesUser();
    await seedDocument(getMemberPath(user.uid), { roomId: room.id, userId: user.uid, joinedAt: 0 });

    await assertSucceeds(user.updateDocument(getMemberPath(user.uid), { lastReadAt: new Date() }));
  });

  test.each([
    ['in the future', { lastReadAt: new Date(Date.now() + DAY_MS) }],
    ['as text', { lastReadAt: 'now' }],
    ['with another field', { lastReadAt: new Date(0), roomId: 'event-1' }],
  ])('cannot be written %s', async (_description, fields) => {
    const member = await createRulesMember(room.id);

    await assertFails(member.updateDocument(getMemberPath(member.uid), fields));
  });

  test('cannot be written by another user', async () => {
    const [user, member] = await Promise.all([createRulesUser(), createRulesMember(room.id)]);

    await assertFails(user.updateDocument(getMemberPath(member.uid), { lastReadAt: new Date() }));
  });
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
