import { buildRoom } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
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
  await assertSucceeds(user.listDocuments('rooms'));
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

describe('roomChanges', () => {
  const changePath = `roomChanges/${room.id}`;
  const change = { roomId: room.id, changedAt: new Date(0) };

  beforeAll(() => seedDocument(changePath, change));

  test('only a signed-in user lists them', async () => {
    const user = await createRulesUser();

    await assertSucceeds(user.listDocuments('roomChanges', { roomId: room.id }));
    await assertFails(createRulesClient(null).listDocuments('roomChanges', { roomId: room.id }));
  });

  test('a user cannot write one', async () => {
    const user = await createRulesUser();

    await assertFails(user.setDocument('roomChanges/new', change));
    await assertFails(user.updateDocument(changePath, { changedAt: new Date() }));
    await assertFails(user.deleteDocument(changePath));
  });
});
