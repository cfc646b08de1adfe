import '../support/separateProject';

import { changeHandle } from '../../functions/src/accounts/changeHandle';
import { migration as skeletonMigration } from '../../scripts/migrate/migrations/070-add-handle-skeletons';
import { migration as filterMigration } from '../../scripts/migrate/migrations/071-replace-disallowed-handles';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { readFields, writeDocument } from '../support/admin';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

test('after the migration, a look-alike of a format version 1 handle is taken', async () => {
  await writeDocument('handles/elif.reads', { userId: 'elif' });
  const user = await createStoredUser({ isLinked: true });

  await runMigrations([skeletonMigration], () => undefined);

  await expect(runCallable(changeHandle, user, { handle: 'eIif.reads' })).rejects.toMatchObject({
    details: { reason: 'handle_taken' },
  });
});

test('the migration replaces a handle that the filter rejects, and tells its user', async () => {
  const { uid } = await createStoredUser({ isLinked: true, handle: 'Inkgrove.Staff' });

  await runMigrations([filterMigration], () => undefined);

  const handle = (await readFields(`publicProfiles/${uid}`))?.handle;
  expect(handle).toMatch(/^Reader-\d+$/);
  expect(await readFields(`notifications/${uid}_content_hidden_${handle}`)).toMatchObject({
    moderationNotice: { targetType: 'user' },
  });
});

test.each(['mira.reads', 'Reader-4821'])('the migration keeps the handle %s', async (handle) => {
  const { uid } = await createStoredUser({ isLinked: true, handle });

  await runMigrations([filterMigration], () => undefined);

  expect(await readFields(`users/${uid}`)).toMatchObject({ handle });
});
