import '../support/separateProject';

import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@inkgrove/domain';

import { cleanUpClub, onClubMemberDeleted } from '../../functions/src/clubs/clubLifecycle';
import { startClubPoll } from '../../functions/src/clubs/clubPolls';
import { deleteClub, removeClubMember } from '../../functions/src/clubs/manageMembers';
import { processDeletionRequest } from '../../functions/src/deletion/processDeletionRequests';
import { startDeletion } from '../../functions/src/deletion/startDeletion';
import { resolveReport } from '../../functions/src/moderation/resolveReport';
import { submitReport } from '../../functions/src/moderation/submitReport';
import { undoModerationAction } from '../../functions/src/moderation/undoModerationAction';
import { adminFirestore, readFields } from '../support/admin';
import { startTestClub } from '../support/clubs';
import { createTestEvent } from '../support/events';
import { buildReportRequest } from '../support/factories';
import { createTestMessage } from '../support/rooms';
import { runCallable } from '../support/runCallable';
import { createStoredUser, listNotifications } from '../support/users';

const createReader = () => createStoredUser({ isLinked: true });

async function deleteUser({ id }: { id: string }) {
  await startDeletion(id, false);
  await processDeletionRequest(id, Date.now());
}

async function hasAccess(clubId: string, { id }: { id: string }) {
  const paths = [`clubMembers/${clubId}_${id}`, `roomMembers/club-${clubId}_${id}`];
  return Promise.all(paths.map(async (path) => (await readFields(path)) !== null));
}

function runMembershipTrigger(clubId: string, { id }: { id: string }) {
  const triggerEvent = { params: { memberId: `${clubId}_${id}` } };
  return onClubMemberDeleted.run(triggerEvent as Parameters<typeof onClubMemberDeleted.run>[0]);
}

async function closeReportedClub() {
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  const moderator = await createStoredUser({ isLinked: true, role: 'moderator' });
  const { clubId, code } = await startTestClub(owner, [member]);
  await submitReport(buildReportRequest({ type: 'club', id: clubId }), member.id);
  await runCallable(resolveReport, moderator, { caseId: `club_${clubId}`, resolution: 'hide' });
  return { clubId, code, owner, member, moderator };
}

test('the longest-standing member takes over from a deleted owner', async () => {
  const [owner, first, second] = await Promise.all([
    createReader(),
    createReader(),
    createReader(),
  ]);
  const { clubId } = await startTestClub(owner, [first, second]);

  await deleteUser(owner);

  expect(await readFields(`clubs/${clubId}`)).toMatchObject({
    ownerId: first.id,
    memberIds: [first.id, second.id],
  });
});

test('a club is deleted with its only member', async () => {
  const owner = await createReader();
  const { clubId } = await startTestClub(owner);

  await deleteUser(owner);

  expect(await readFields(`clubs/${clubId}`)).toBeNull();
});

test('deleting a club ends access at once, and then erases its chat and invitation', async () => {
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  const { clubId, code } = await startTestClub(owner, [member]);
  const message = await createTestMessage(`club-${clubId}`);

  await runCallable(deleteClub, owner, { clubId });
  expect(await hasAccess(clubId, member)).toEqual([false, false]);
  await cleanUpClub(clubId);

  expect(await readFields(`rooms/club-${clubId}/messages/${message.id}`)).toBeNull();
  expect(await readFields(`clubInvitations/${code}`)).toBeNull();
});

test('a removed member’s seat at a club meetup is freed', async () => {
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  const { clubId } = await startTestClub(owner, [member]);
  const event = await createTestEvent({ clubId, host: owner, attendees: [member] });
  await runCallable(removeClubMember, owner, { clubId, userId: member.id });

  await runMembershipTrigger(clubId, member);

  expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 0 });
});

test('a stranger cannot report a club', async () => {
  const [owner, stranger] = await Promise.all([createReader(), createReader()]);
  const { clubId } = await startTestClub(owner);

  const reportPromise = submitReport(buildReportRequest({ type: 'club', id: clubId }), stranger.id);

  await expect(reportPromise).rejects.toMatchObject({
    details: { reason: 'report_target_not_found' },
  });
});

test('a moderator closes a reported club for its members', async () => {
  const { clubId, member } = await closeReportedClub();

  expect(await hasAccess(clubId, member)).toEqual([false, false]);
});

test('closing a club ends its invitation', async () => {
  const { clubId, code, owner } = await closeReportedClub();

  await runMembershipTrigger(clubId, owner);

  expect(await readFields(`clubInvitations/${code}`)).toBeNull();
});

test('a closed club is deleted with its owner', async () => {
  const { clubId, owner } = await closeReportedClub();

  await deleteUser(owner);

  expect(await readFields(`clubs/${clubId}`)).toBeNull();
});

test('undoing the closure brings the members back', async () => {
  const { clubId, member, moderator } = await closeReportedClub();
  const { docs } = await adminFirestore
    .collection('moderationActions')
    .where('moderatorId', '==', moderator.id)
    .get();

  await runCallable(undoModerationAction, moderator, { actionId: docs[0]?.id });

  expect(await hasAccess(clubId, member)).toEqual([true, true]);
  expect(await readFields(`clubs/${clubId}`)).toMatchObject({ hidden: false });
});

test('a new poll notifies the other members, unless they turned notifications off', async () => {
  const [owner, member] = await Promise.all([createReader(), createReader()]);
  const mutedMember = await createStoredUser({ isLinked: true, notificationsEnabled: false });
  const { clubId } = await startTestClub(owner, [member, mutedMember]);

  await runCallable(startClubPoll, owner, {
    clubId,
    pollId: randomUUID(),
    closesAt: Date.now() + DAY_MS,
  });

  const notifications = await Promise.all(
    [owner, member, mutedMember].map(({ id }) => listNotifications(id)),
  );
  expect(notifications.flat().filter(({ type }) => type === 'club_poll_started')).toMatchObject([
    { userId: member.id, subjectId: clubId },
  ]);
});
