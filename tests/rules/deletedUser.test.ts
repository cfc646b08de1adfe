// The state between `requestDeletion` and its job: the user document is gone, and the rest is not.

import { serverTimestamp } from 'firebase/firestore';

import {
  CLIENT_TOMBSTONE_FIELDS,
  writeBlockAs,
  writeListEntryAs,
  writeMessageAs,
} from '../support/clientWrites';
import {
  buildFollow,
  buildListEntry,
  buildMessage,
  buildNotification,
  buildRoom,
  buildRoomMember,
  buildUser,
} from '../support/factories';
import {
  assertFails,
  createRulesClient,
  createRulesUser,
  seedDocument,
  toStoredFields,
} from '../support/rules';

const deletedUser = buildUser({ isAnonymous: false });
const room = buildRoom();
const member = buildRoomMember(room.id, deletedUser.id);
const entry = buildListEntry({ userId: deletedUser.id });

beforeAll(async () => {
  await seedDocument(`rooms/${room.id}`, room);
  await seedDocument(`roomMembers/${member.id}`, member);
  await seedDocument(`listEntries/${entry.id}`, entry);
});

test('neither a follower nor the old token reads the list', async () => {
  const follower = await createRulesUser({ isLinked: true });
  const follow = buildFollow(follower.uid, deletedUser.id);
  await seedDocument(`follows/${follow.id}`, follow);

  await assertFails(follower.getDocument(`listEntries/${entry.id}`));
  await assertFails(createRulesClient(deletedUser.id).getDocument(`listEntries/${entry.id}`));
});

test('the old token cannot write', async () => {
  const client = { ...deletedUser, ...createRulesClient(deletedUser.id) };

  await assertFails(writeMessageAs(client, room.id));
  await assertFails(writeListEntryAs(client));
  await assertFails(writeBlockAs(client, (await createRulesUser()).uid));
  await assertFails(client.deleteDocument(`roomMembers/${member.id}`));
  await assertFails(client.setDocument(`users/${client.id}`, toStoredFields(deletedUser)));
});

test('the old token cannot list its entries', async () => {
  await assertFails(
    createRulesClient(deletedUser.id).listDocuments('listEntries', { userId: deletedUser.id }),
  );
});

test.each([
  ['reactions', `${room.id}_message_${deletedUser.id}`],
  ['follows', `${deletedUser.id}_other`],
  ['blocks', `${deletedUser.id}_other`],
])('the old token cannot delete its document in %s', async (collectionId, documentId) => {
  await assertFails(
    createRulesClient(deletedUser.id).deleteDocument(`${collectionId}/${documentId}`),
  );
});

test('the old token cannot replace its message with a tombstone', async () => {
  const message = buildMessage(room.id, { author: deletedUser });
  const messagePath = `rooms/${room.id}/messages/${message.id}`;
  await seedDocument(messagePath, message);

  await assertFails(
    createRulesClient(deletedUser.id).updateDocument(messagePath, CLIENT_TOMBSTONE_FIELDS),
  );
});

test('the old token cannot mark a notification read', async () => {
  await seedDocument('notifications/unread', buildNotification({ userId: deletedUser.id }));

  await assertFails(
    createRulesClient(deletedUser.id).updateDocument('notifications/unread', {
      readAt: serverTimestamp(),
    }),
  );
});
