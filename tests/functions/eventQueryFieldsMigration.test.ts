import '../support/separateProject';

import { migration } from '../../scripts/migrate/migrations/080-add-event-query-fields';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { adminFirestore } from '../support/admin';

test('a scheduled event of format version 1 gains its search keys and map cells', async () => {
  const reference = adminFirestore.doc('events/gothic');
  const book = { title: 'Emma', author: 'Austen' };
  await reference.set({
    status: 'scheduled',
    title: 'Tea',
    book,
    venueLat: 41.0107,
    venueLng: 28.966,
  });

  await runMigrations([migration], () => undefined);

  expect((await reference.get()).data()).toMatchObject({
    searchKeys: expect.arrayContaining(['tea', 'emm', 'austen']),
    geohashes: ['s', 'sx', 'sxk', 'sxk9', 'sxk97'],
  });
});
