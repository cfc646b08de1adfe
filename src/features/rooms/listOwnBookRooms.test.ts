import { buildListEntry, buildRoom } from '../../../tests/support/factories';
import { listOwnBookRooms } from './listOwnBookRooms';

function buildEntry(overrides = {}) {
  return buildListEntry({ userId: 'ana', ...overrides });
}

test('the liveliest room comes first, and a book without a room last', () => {
  const [roomless, large, lively] = [buildEntry(), buildEntry(), buildEntry()];
  const rooms = [
    buildRoom(large.book, { memberCount: 9 }),
    buildRoom(lively.book, { lastMessageAt: 1 }),
  ];

  const items = listOwnBookRooms([roomless, large, lively], {}, rooms);

  expect(items.map(({ entry }) => entry)).toEqual([lively, large, roomless]);
});

test('a joined room is not offered', () => {
  const entry = buildEntry();
  const room = buildRoom(entry.book);

  expect(listOwnBookRooms([entry], { [room.id]: 1 }, [room])).toEqual([]);
});

test('a large library offers the book being read and an old book with a known room', () => {
  const current = buildEntry({ status: 'reading', updatedAt: 1 });
  const old = buildEntry({ updatedAt: 1 });
  const entries = [...Array.from({ length: 100 }, () => buildEntry()), current, old];

  const items = listOwnBookRooms(entries, {}, [buildRoom(old.book, { lastMessageAt: 1 })]);

  expect(items).toHaveLength(31);
  expect(items.slice(0, 2).map(({ entry }) => entry)).toEqual([old, current]);
});
