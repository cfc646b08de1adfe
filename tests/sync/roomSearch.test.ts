import { matchesRoomQuery } from '@inkgrove/domain';

import { searchRooms } from '@/features/rooms/searchRooms';

import { ensureGenreRooms } from '../../functions/src/rooms/ensureGenreRooms';
import { createTestUser } from '../support/createTestUser';
import { buildBook, createUniqueId } from '../support/factories';
import { openTestDevice } from '../support/openTestDevice';
import { createTestRoom } from '../support/rooms';

async function openSession() {
  return (await openTestDevice(await createTestUser())).session;
}

test('a room is found by prefixes of its title and author, online and on the device', async () => {
  const uniqueWord = createUniqueId('w');
  const room = await createTestRoom(buildBook({ title: `Kürk ${uniqueWord}` }));
  const queryText = `kurk ${uniqueWord.slice(0, 11)} ELLIS`;

  expect(await searchRooms(await openSession(), queryText, [])).toMatchObject([
    { room: { id: room.id } },
  ]);
  expect(matchesRoomQuery(room, queryText)).toBe(true);
});

test('results list a genre room, then book rooms, then catalog books without a room', async () => {
  const [bookWithoutRoom, bookWithRoom] = [buildBook(), buildBook()];
  await Promise.all([ensureGenreRooms(), createTestRoom(bookWithRoom)]);

  const results = await searchRooms(await openSession(), 'comics manga', [
    bookWithoutRoom,
    bookWithRoom,
  ]);

  expect(results).toMatchObject([
    { room: { name: 'Comics & Manga' } },
    { room: { bookId: bookWithRoom.id } },
    { book: bookWithoutRoom },
  ]);
});

test('a query without letters or digits finds nothing', async () => {
  expect(await searchRooms(await openSession(), '?!', [])).toEqual([]);
});

test.each([
  ['scifi', 'Sci-Fi'],
  ['ya', 'Young Adult'],
])('"%s" finds the room %s first', async (queryText, name) => {
  await ensureGenreRooms();

  const [firstResult] = await searchRooms(await openSession(), queryText, [buildBook()]);

  expect(firstResult).toMatchObject({ room: { name } });
});
