import '../support/separateProject';

import { findClub } from '../../functions/src/clubs/clubDocuments';
import { migration } from '../../scripts/migrate/migrations/100-embed-club-members';
import { runMigrations } from '../../scripts/migrate/runMigrations';
import { readFields, writeDocument } from '../support/admin';
import { VERSION_2, writeStoredDatabase } from '../support/storedFormats';

test('a club of format version 2 keeps its members, progress, poll and votes', async () => {
  await writeStoredDatabase(VERSION_2);

  await runMigrations([migration], () => undefined);

  const club = await findClub('v2lanterns');
  const getMember = (id: string) => club?.members.find(({ userId }) => userId === id);
  expect(club?.members).toHaveLength(5);
  expect(club?.poll).toMatchObject({ id: 'v2poll', candidates: { length: 3 } });
  expect(getMember('v2ana')).toMatchObject({ progress: { percent: 48 }, votedIds: [] });
  expect(getMember('v2theo')?.votedIds).toEqual(['565b478a-8c74-5c2d-99b5-31a0084cb882']);
});

test('a closed club keeps its members and their ratings, and gives them no access', async () => {
  const member = { userId: 'ana', handle: 'ana', joinedAt: 1, ratings: { past: 4.5 } };
  await writeDocument('clubs/closed', { name: 'Owls', ownerId: 'ana', hidden: true, createdAt: 1 });
  await writeDocument('closedClubMembers/closed_ana', { ...member, clubId: 'closed' });

  await runMigrations([migration], () => undefined);

  expect(await findClub('closed')).toMatchObject({ members: [member] });
  expect(await readFields('closedClubMembers/closed_ana')).toBeNull();
  expect(await readFields('clubMembers/closed_ana')).toBeNull();
});
