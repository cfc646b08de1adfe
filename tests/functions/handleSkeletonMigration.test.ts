import '../support/separateProject';

import { changeHandle } from '../../functions/src/accounts/changeHandle';
import { migration } from '../../scripts/migrate/migrations/070-add-handle-skeletons';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { writeDocument } from '../support/admin';
import { runCallable } from '../support/runCallable';
import { createStoredUser } from '../support/users';

test('after the migration, a look-alike of a format version 1 handle is taken', async () => {
  await writeDocument('handles/elif.reads', { userId: 'elif' });
  const user = await createStoredUser({ isLinked: true });

  await runMigrations([migration], () => undefined);

  await expect(runCallable(changeHandle, user, { handle: 'eIif.reads' })).rejects.toMatchObject({
    details: { reason: 'handle_taken' },
  });
});
