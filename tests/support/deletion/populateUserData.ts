// Runs the callables and trigger handlers in this process, so it works in a project without triggers.
import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  getModerationCaseId,
  getReactionId,
  type ReportTarget,
  type User,
} from '@inkgrove/domain';

import { SAMPLE_COVER_BASE64 } from '../../../dev/fakes/FakeCoverService';
import { processNewMessage } from '../../../functions/src/chat/processNewMessage';
import { updateReactionCount } from '../../../functions/src/chat/updateReactionCount';
import { closeClub } from '../../../functions/src/clubs/clubLifecycle';
import { createEvent } from '../../../functions/src/events/createEvent';
import { removeAttendee } from '../../../functions/src/events/removeAttendee';
import { resolveReport } from '../../../functions/src/moderation/resolveReport';
import { submitReport } from '../../../functions/src/moderation/submitReport';
import { syncRoomMembership } from '../../../functions/src/rooms/syncRoomMembership';
import { publishListEntry } from '../../../functions/src/social/publishListEntry';
import { syncFollow } from '../../../functions/src/social/syncFollow';
import { adminFirestore, writeDocument } from '../admin';
import { startTestClub } from '../clubs';
import { createTestEvent } from '../events';
import {
  buildCustomBookRequest,
  buildEventInput,
  buildFinishedFields,
  buildReportRequest,
} from '../factories';
import { buildJournalNote } from '../factories/journal';
import { writeJournalEntries } from '../journal';
import { createTestListEntry } from '../listEntries';
import { addRoomMember, createTestMessage, createTestRoom } from '../rooms';
import { runBundledCallable, runCallable } from '../runCallable';
import { createTestBlock, createTestFollow, createTestFollowRequest } from '../social';
import { createStoredUser } from '../users';

async function populateBookAndRoom(user: User, peer: User) {
  const request = buildCustomBookRequest({ cover: { jpegBase64: SAMPLE_COVER_BASE64 } });
  const { bookId } = request;
  await runBundledCallable('createCustomBook', user, request);
  await writeDocument(`bookCreators/${bookId}`, { userId: user.id });
  await runBundledCallable('saveEntryCover', user, {
    bookId,
    coverId: 'cover',
    jpegBase64: SAMPLE_COVER_BASE64,
  });
  const { id: roomId } = await createTestRoom();
  await addRoomMember(roomId, user.id);
  await syncRoomMembership({ roomId, userId: user.id });

  const peerMessage = await createTestMessage(roomId, { author: peer });
  const reply = await createTestMessage(roomId, {
    author: user,
    body: 'Mine too.',
    replyToId: peerMessage.id,
  });
  await processNewMessage(roomId, reply.id);
  const reaction = { roomId, messageId: peerMessage.id, userId: user.id, type: 'love' } as const;
  await writeDocument(`reactions/${getReactionId(roomId, peerMessage.id, user.id)}`, {
    ...reaction,
    createdAt: Date.now(),
  });
  await updateReactionCount(reaction);
  return { bookId, roomId };
}

async function populateFeed(follower: User, actor: User) {
  const entry = await createTestListEntry(
    { uid: actor.id },
    { ...buildFinishedFields(), review: 'Slow.' },
  );
  await publishListEntry({ before: null, after: entry });
  await syncFollow(await createTestFollow({ uid: follower.id }, { uid: actor.id }));
  return entry;
}

async function populateEvents(user: User, peer: User) {
  const host = await createStoredUser({ isLinked: true });
  const pastFields = { status: 'ended', startsAt: Date.now() - DAY_MS } as const;
  const hostedEvent = await createTestEvent({
    host: user,
    mode: 'online',
    attendees: [peer],
    waitlistedUsers: [host],
  });
  const seriesInput = buildEventInput({ recurrence: 'weekly', directions: 'By the window' });
  await runCallable(createEvent, user, { eventId: randomUUID(), input: seriesInput });
  const fullEvent = await createTestEvent({
    capacity: 2,
    attendees: [host, user],
    waitlistedUsers: [peer],
  });
  await createTestEvent({ capacity: 2, attendees: [host, peer], waitlistedUsers: [user] });
  await createTestEvent({ ...pastFields, host: user, attendees: [peer] });
  await createTestEvent({ ...pastFields, attendees: [user] });
  const { id: eventId } = await createTestEvent({ host, attendees: [user] });
  await runCallable(removeAttendee, host, { eventId, userId: user.id });
  return { hostedEventId: hostedEvent.id, fullEventId: fullEvent.id };
}

async function populateBlocksAndRequests(user: User) {
  const otherUser = await createStoredUser({ isLinked: true });
  for (const [firstId, secondId] of [
    [user.id, otherUser.id],
    [otherUser.id, user.id],
  ] as const) {
    const block = await createTestBlock({ id: firstId }, { id: secondId });
    await writeDocument(`hiddenHosts/${block.id}`, { hostId: firstId, userId: secondId });
    await createTestFollowRequest({ uid: firstId }, { uid: secondId });
  }
  await writeDocument(`publicEntries/${user.id}_dune`, { userId: user.id });
  await writeDocument(`contentWarnings/${user.id}_dune`, { userId: user.id, warnings: ['death'] });
  await writeDocument(`reviewLikes/${randomUUID()}`, { userId: user.id, authorId: otherUser.id });
  await writeDocument(`reviewLikes/${randomUUID()}`, { userId: otherUser.id, authorId: user.id });
  await writeDocument(`feedJobs/${user.id}_dune_finished`, { actorId: user.id });
}

async function populateModeration(user: User, peer: User, target: ReportTarget) {
  await submitReport(buildReportRequest({ type: 'user', id: peer.id }), user.id);
  await submitReport(buildReportRequest({ type: 'user', id: user.id }), peer.id);
  await submitReport(buildReportRequest(target), peer.id);
  const moderator = await createStoredUser({ isLinked: true, role: 'moderator' });
  await runCallable(resolveReport, moderator, {
    caseId: getModerationCaseId(target),
    resolution: 'hide',
  });
}

async function populateClubs(user: User, peer: User) {
  await startTestClub(user, [peer]);
  await startTestClub(peer, [], [user]);
  const { clubId } = await startTestClub(peer, [user]);
  await adminFirestore.runTransaction((transaction) => closeClub(transaction, clubId));
}

/** Gives a linked user data in every collection that can refer to a user. */
export async function populateUserData(user: User) {
  const peer = await createStoredUser({ isLinked: true });
  await populateBlocksAndRequests(user);
  await populateClubs(user, peer);
  await writeJournalEntries({ uid: user.id }, [buildJournalNote()]);
  await writeDocument(`bookMarks/${user.id}_dune`, { userId: user.id, tags: ['gift'] });
  await populateFeed(user, peer);
  const entry = await populateFeed(peer, user);
  await populateModeration(user, peer, { type: 'review', id: entry.id });
  return {
    peer,
    ...(await populateBookAndRoom(user, peer)),
    ...(await populateEvents(user, peer)),
  };
}
