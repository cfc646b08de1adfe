import '../support/separateProject';

import { FieldValue } from 'firebase-admin/firestore';

import { listFolloweeIds } from '../../functions/src/social/followeeIndex';
import { updateListCounts } from '../../functions/src/social/profileCounts';
import { migration as entryMigration } from '../../scripts/migrate/migrations/060-add-entry-privacy';
import { migration as hostMigration } from '../../scripts/migrate/migrations/061-hide-blocking-hosts';
import { migration as followeeMigration } from '../../scripts/migrate/migrations/064-index-followees';
import { migration as rereadMigration } from '../../scripts/migrate/migrations/065-count-rereads-as-read';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { adminFirestore, readFields } from '../support/admin';
import { createTestEvent } from '../support/events';
import { createTestListEntry } from '../support/listEntries';
import { createTestBlock, createTestFollows } from '../support/social';
import { createStoredUser } from '../support/users';

test('a format version 1 entry is shared again, and a private one stays private', async () => {
  const owner = await createStoredUser({ isLinked: true });
  const { id } = await createTestListEntry(owner);
  await adminFirestore.doc(`listEntries/${id}`).update({ isPrivate: FieldValue.delete() });
  await createTestListEntry(owner, { isPrivate: true });

  await runMigrations([entryMigration], () => undefined);

  await updateListCounts(owner.id);
  expect(await readFields(`publicProfiles/${owner.id}`)).toMatchObject({ wantCount: 1 });
});

test('an earlier block hides its blocker only if they host an event', async () => {
  const [host, reader] = await Promise.all([createStoredUser(), createStoredUser()]);
  await createTestEvent({ host });
  const hostBlock = await createTestBlock(host, reader);
  const readerBlock = await createTestBlock(reader, host);

  await runMigrations([hostMigration], () => undefined);

  expect(await readFields(`hiddenHosts/${hostBlock.id}`)).toEqual({
    hostId: host.id,
    userId: reader.id,
  });
  expect(await readFields(`hiddenHosts/${readerBlock.id}`)).toBeNull();
});

test('an earlier follow enters the followee index', async () => {
  await createTestFollows({ uid: 'followee' }, 1);

  await runMigrations([followeeMigration], () => undefined);

  expect(await listFolloweeIds('follower0')).toEqual(['followee']);
});

test('an earlier reread is counted as read', async () => {
  const owner = await createStoredUser({ isLinked: true });
  const previousReads = [{ startedAt: null, finishedAt: '2020-05-01' }];
  await createTestListEntry(owner, { status: 'reading', previousReads });
  await createTestListEntry(owner, { status: 'reading' });

  await runMigrations([rereadMigration], () => undefined);

  expect(await readFields(`publicProfiles/${owner.id}`)).toMatchObject({ readCount: 1 });
});
