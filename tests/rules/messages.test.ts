import { DAY_MS, type Message, MESSAGE_TOMBSTONE_FIELDS } from '@inkgrove/domain';
import { serverTimestamp } from 'firebase/firestore';

import { CLIENT_TOMBSTONE_FIELDS, writeMessageAs } from '../support/clientWrites';
import { buildMessage, buildRoom, createUniqueId } from '../support/factories';
import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesMember,
  createRulesUser,
  type RulesUser,
  seedDocument,
} from '../support/rules';

const room = buildRoom();
const messagesPath = `rooms/${room.id}/messages`;
let author: RulesUser;

beforeAll(async () => {
  await seedDocument(`rooms/${room.id}`, room);
  author = await createRulesMember(room.id, { stars: 50 });
});

function writeMessage(user: RulesUser, overrides = {}) {
  return writeMessageAs(user, room.id, overrides);
}

/** Returns the message's path. */
async function seedMessage(overrides: Partial<Message> = {}) {
  const message = buildMessage(room.id, { author, ...overrides });
  await seedDocument(`${messagesPath}/${message.id}`, message);
  return `${messagesPath}/${message.id}`;
}

describe('reading', () => {
  test('a user who has not joined lists the messages', async () => {
    const user = await createRulesUser();

    await assertSucceeds(user.listDocuments(messagesPath));
  });

  test('a signed-out client cannot list the messages', async () => {
    await assertFails(createRulesClient(null).listDocuments(messagesPath));
  });
});

describe('creating', () => {
  test.each([
    ['1,000 characters', { body: 'a'.repeat(1000) }],
    ['500 emoji', { body: '📚'.repeat(500) }],
    ['progress and a reply', { progressPercent: 100, replyToId: 'message-1' }],
    ['the level before the latest level-up', { authorLevel: 1 }],
  ])('a member sends a message with %s', async (_description, overrides) => {
    await assertSucceeds(writeMessage(author, overrides));
  });

  test.each([
    ['1,001 characters', { body: 'a'.repeat(1001) }],
    ['501 emoji', { body: '📚'.repeat(501) }],
    ['a club invitation code', { body: 'Join\nk7qm-2xwd!' }],
    ['a spaced-out club invitation code', { body: 'Join _k 7 q m . 2 x w d_' }],
    ['a club invitation link', { body: 'https://inkgrove.example/invitation/K7QM-2XWD' }],
    ['only whitespace', { body: ' \n ' }],
    ['only invisible characters', { body: '\u200B\u2060\u3164' }],
    ['a mark that is no boolean', { isSpoiler: 'yes' }],
    ['a path as bookId', { bookId: 'a/b' }],
    ["another user's id", { authorId: 'otheruser' }],
    ['another handle', { authorHandle: 'moderator' }],
    ["a level above the author's", { authorLevel: 3 }],
    ['level 0', { authorLevel: 0 }],
    ['a client time', { sentAt: new Date() }],
    ["another room's id", { roomId: 'genre-poetry' }],
    ['progress above 100', { progressPercent: 101 }],
    ['a path as replyToId', { replyToId: 'a/b' }],
    ['reaction counts', { reactionCounts: { love: 99 } }],
    ['an extra field', { isPinned: true }],
    ['an underscore in its id', { id: 'a_b' }],
    ['hidden set', { hidden: true }],
    ['isDeleted set', { isDeleted: true }],
  ])('a message with %s is denied', async (_description, overrides) => {
    await assertFails(writeMessage(author, overrides));
  });

  test('a user who has not joined cannot send', async () => {
    await assertFails(writeMessage(await createRulesUser()));
  });

  test('a suspended member cannot send', async () => {
    await assertFails(
      writeMessage(await createRulesMember(room.id, { suspendedUntil: Date.now() + DAY_MS })),
    );
  });

  test('a member sends after a suspension', async () => {
    await assertSucceeds(
      writeMessage(await createRulesMember(room.id, { suspendedUntil: Date.now() - DAY_MS })),
    );
  });

  test('a resend cannot overwrite the stored message', async () => {
    await seedMessage({ id: 'resent' });

    await assertFails(writeMessage(author, { id: 'resent' }));
  });
});

describe('replying', () => {
  test.each([
    [
      'below its position',
      { progressPercent: 60 },
      { progressPercent: 59 },
      { progressPercent: 60 },
    ],
    [
      'before the end, when it has no position',
      { progressPercent: null },
      { progressPercent: 99 },
      { progressPercent: 100 },
    ],
    ['without its mark', { isSpoiler: true }, { isSpoiler: false }, { isSpoiler: true }],
  ])(
    'a message cannot be answered %s',
    async (_description, quotedFields, deniedFields, allowedFields) => {
      const replyToId = createUniqueId('message');
      await seedMessage({ id: replyToId, ...quotedFields });

      await assertFails(writeMessage(author, { replyToId, ...deniedFields }));
      await assertSucceeds(writeMessage(author, { replyToId, ...allowedFields }));
    },
  );
});

describe('changing', () => {
  test('the author replaces a message with a tombstone', async () => {
    await assertSucceeds(author.updateDocument(await seedMessage(), CLIENT_TOMBSTONE_FIELDS));
  });

  test.each(['reader', 'moderator'] as const)(
    "a %s cannot write another user's tombstone",
    async (role) => {
      const user = await createRulesMember(room.id, { isLinked: true, role });

      await assertFails(user.updateDocument(await seedMessage(), CLIENT_TOMBSTONE_FIELDS));
    },
  );

  test.each([
    ['edit the text', {}, { body: 'Edited' }],
    ['set isDeleted and keep the body', {}, { isDeleted: true }],
    ['clear the body without isDeleted', {}, { body: '' }],
    [
      'change the handle in a tombstone',
      {},
      { ...MESSAGE_TOMBSTONE_FIELDS, authorHandle: 'other' },
    ],
    ['backdate a tombstone', {}, { ...MESSAGE_TOMBSTONE_FIELDS, editedAt: new Date(0) }],
    ['write reaction counts', {}, { reactionCounts: { love: 99 } }],
    ['unhide a message', { hidden: true, body: '' }, { hidden: false }],
    ['restore a tombstone', MESSAGE_TOMBSTONE_FIELDS, { body: 'Restored', isDeleted: false }],
  ])('the author cannot %s', async (_description, storedFields, changes) => {
    const fields = { editedAt: serverTimestamp(), ...changes };

    await assertFails(author.updateDocument(await seedMessage(storedFields), fields));
  });

  test('the author cannot write a tombstone without editedAt, which open rooms would miss', async () => {
    await assertFails(author.updateDocument(await seedMessage(), MESSAGE_TOMBSTONE_FIELDS));
  });

  test('the author cannot delete the document', async () => {
    await assertFails(author.deleteDocument(await seedMessage()));
  });
});
