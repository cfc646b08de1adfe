import { writeMessageAs } from '../support/clientWrites';
import { buildPrivateRoom, buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesMember,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const room = buildRoom();
const roomPath = `rooms/${room.id}`;

beforeAll(() => seedDocument(roomPath, room));

test('an anonymous user gets and lists rooms', async () => {
  const user = await createRulesUser();

  await assertSucceeds(user.getDocument(roomPath));
  await assertSucceeds(user.listDocuments('rooms', { kind: 'book' }));
});

test('a signed-out client cannot get a room', async () => {
  await assertFails(createRulesClient(null).getDocument(roomPath));
});

test('a user cannot create a room', async () => {
  const user = await createRulesUser({ isLinked: true });
  const newRoom = buildRoom();

  await assertFails(user.setDocument(`rooms/${newRoom.id}`, toStoredFields(newRoom)));
});

test.each([{ memberCount: 99 }, { lastMessageAt: new Date(0) }, { name: 'Renamed' }])(
  'a user cannot write %j to a room',
  async (fields) => {
    const user = await createRulesUser({ isLinked: true });

    await assertFails(user.updateDocument(roomPath, fields));
  },
);

test('a moderator cannot delete a room', async () => {
  const user = await createRulesUser({ isLinked: true, role: 'moderator' });

  await assertFails(user.deleteDocument(roomPath));
});

describe('a member-only room', () => {
  const privateRoom = buildPrivateRoom();
  const privatePath = `rooms/${privateRoom.id}`;

  beforeAll(() => seedDocument(privatePath, privateRoom));

  test('a member reads it and its messages, and sends one', async () => {
    const member = await createRulesMember(privateRoom.id);

    await assertSucceeds(member.getDocument(privatePath));
    await assertSucceeds(member.listDocuments(`${privatePath}/messages`));
    await assertSucceeds(writeMessageAs(member, privateRoom.id));
  });

  test.each(['reader', 'moderator'] as const)(
    'a %s who is no member can do none of these',
    async (role) => {
      const user = await createRulesUser({ isLinked: true, role });

      await assertFails(user.getDocument(privatePath));
      await assertFails(user.listDocuments(`${privatePath}/messages`));
      await assertFails(writeMessageAs(user, privateRoom.id));
    },
  );

  test.each([{}, { kind: 'event' }, { kind: 'club' }, { name: privateRoom.name }])(
    'a query with the filters %j, which could return it, is denied',
    async (filters) => {
      await assertFails((await createRulesMember(privateRoom.id)).listDocuments('rooms', filters));
    },
  );

  test('a member cannot delete the membership', async () => {
    const member = await createRulesMember(privateRoom.id);

    await assertFails(member.deleteDocument(`roomMembers/${privateRoom.id}_${member.uid}`));
  });
});
