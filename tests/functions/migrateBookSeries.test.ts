import '../support/separateProject';

import { getCatalogBook } from '../../dev/seed/catalogBooks';
import { migration as entryMigration } from '../../scripts/migrate/migrations/041-add-series-to-entries';
import { migration as roomMigration } from '../../scripts/migrate/migrations/042-add-series-to-rooms';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { readFields } from '../support/admin';
import { createTestListEntry } from '../support/listEntries';
import { createTestRoom } from '../support/rooms';
import { createStoredUser } from '../support/users';

test("an entry and a room that were stored without a series get the catalog's", async () => {
  const book = { ...getCatalogBook('Iron Flame'), series: null };
  const entry = await createTestListEntry(await createStoredUser(), { book });
  const room = await createTestRoom(book);

  await runMigrations([entryMigration, roomMigration], () => undefined);

  const expectedFields = { book: { title: 'Iron Flame', series: { number: 2 } } };
  expect(await readFields(`listEntries/${entry.id}`)).toMatchObject(expectedFields);
  expect(await readFields(`rooms/${room.id}`)).toMatchObject(expectedFields);
});
