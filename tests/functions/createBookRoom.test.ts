import { DAY_MS, type Room } from '@inkgrove/domain';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { ensureGenreRooms } from '../../functions/src/rooms/ensureGenreRooms';
import { adminFirestore, readFields, writeDocument } from '../support/admin';
import { createTestUser, type TestUser } from '../support/createTestUser';
import { addRoomMember, writeCustomBook } from '../support/rooms';
import { waitUntilPasses } from '../support/waitUntil';

async function createBookRoom(user: TestUser, bookId: string) {
  const { room } = await user.callFunction<{ room: Room }>('createBookRoom', { bookId });
  return room;
}

test("createBookRoom returns a catalog book's room", async () => {
  const book = getCatalogBook('Dune');

  const room = await createBookRoom(await createTestUser(), book.id);

  expect(room).toMatchObject({
    id: `book-${book.id}`,
    kind: 'book',
    name: 'Dune',
    book: { author: 'Frank Herbert' },
  });
});

test('two users who create a room at once get the same room', async () => {
  const book = await writeCustomBook();
  const users = await Promise.all([createTestUser(), createTestUser()]);

  const [firstRoom, secondRoom] = await Promise.all(
    users.map((user) => createBookRoom(user, book.id)),
  );

  expect(firstRoom).toEqual(secondRoom);
  expect((await adminFirestore.collection('rooms').where('bookId', '==', book.id).get()).size).toBe(
    1,
  );
});

test('createBookRoom rejects an unknown book', async () => {
  await expect(createBookRoom(await createTestUser(), 'unknown')).rejects.toMatchObject({
    details: { reason: 'book_not_found' },
  });
});

test('createBookRoom rejects a suspended user', async () => {
  const book = await writeCustomBook();
  const user = await createTestUser({ suspendedUntil: Date.now() + DAY_MS });

  await expect(createBookRoom(user, book.id)).rejects.toMatchObject({
    details: { reason: 'account_suspended' },
  });
});

test('createBookRoom rejects the 31st room of a day', async () => {
  const user = await createTestUser();
  await writeDocument(`rateLimits/createBookRoom_${user.uid}`, {
    count: 29,
    expiresAt: Date.now() + DAY_MS,
  });
  await createBookRoom(user, (await writeCustomBook()).id);

  await expect(createBookRoom(user, (await writeCustomBook()).id)).rejects.toMatchObject({
    details: { reason: 'room_limit' },
  });
});

test("a room follows its custom book's title, without the creator's uid", async () => {
  const book = await writeCustomBook();
  const room = await createBookRoom(await createTestUser(), book.id);

  await adminFirestore.doc(`books/${book.id}`).update({ title: 'Corrected' });

  await waitUntilPasses(async () =>
    expect(await readFields(`rooms/${room.id}`)).toMatchObject({
      name: 'Corrected',
      searchPrefixes: { corr: true },
    }),
  );
  expect(await readFields(`rooms/${room.id}`)).not.toHaveProperty('book.createdBy');
});

test('hiding a custom book deletes its room', async () => {
  const book = await writeCustomBook();
  const room = await createBookRoom(await createTestUser(), book.id);

  await adminFirestore.doc(`books/${book.id}`).update({ hidden: true });

  await waitUntilPasses(async () => expect(await readFields(`rooms/${room.id}`)).toBeNull());
});

test('restoring a hidden book restores its room for its members', async () => {
  const book = await writeCustomBook();
  const room = await createBookRoom(await createTestUser(), book.id);
  await addRoomMember(room.id, (await createTestUser()).uid);
  await adminFirestore.doc(`books/${book.id}`).update({ hidden: true });
  await waitUntilPasses(async () => expect(await readFields(`rooms/${room.id}`)).toBeNull());

  await adminFirestore.doc(`books/${book.id}`).update({ hidden: false });

  await waitUntilPasses(async () =>
    expect(await readFields(`rooms/${room.id}`)).toMatchObject({
      name: book.title,
      memberCount: 1,
    }),
  );
});

test('concurrent calls of ensureGenreRooms leave one room for each of the 16 genres', async () => {
  await Promise.all([ensureGenreRooms(), ensureGenreRooms()]);

  expect((await adminFirestore.collection('rooms').where('kind', '==', 'genre').get()).size).toBe(
    16,
  );
  expect(await readFields('rooms/genre-science-fiction')).toMatchObject({
    name: 'Sci-Fi',
    searchPrefixes: { fiction: true },
  });
});
