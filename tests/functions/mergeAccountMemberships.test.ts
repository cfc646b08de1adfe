import '../support/separateProject';

import {
  getBookRoomId,
  getEventRoomId,
  getReactionId,
  HOUR_MS,
  MAX_JOINED_ROOMS,
} from '@inkgrove/domain';

import { moveChatActivity } from '../../functions/src/accounts/moveChatActivity';
import { moveSeats } from '../../functions/src/accounts/moveSeats';
import { createNotification } from '../../functions/src/notifications/createNotification';
import { readFields, writeDocument } from '../support/admin';
import { createTestEvent, listParticipantIds } from '../support/events';
import { createUniqueId } from '../support/factories';
import { addRoomMember } from '../support/rooms';
import { createTestBlock } from '../support/social';
import { createStoredUser } from '../support/users';

async function createAccounts() {
  return { source: await createStoredUser(), target: await createStoredUser({ isLinked: true }) };
}

function createRoomId() {
  return getBookRoomId(createUniqueId('book'));
}

describe('moveSeats', () => {
  test('gives the target a seat at a full meetup, with its conversation', async () => {
    const { source, target } = await createAccounts();
    const event = await createTestEvent({
      capacity: 2,
      attendees: [source, await createStoredUser()],
      waitlistedUsers: [await createStoredUser()],
    });
    const roomId = getEventRoomId(event.id);
    await addRoomMember(roomId, source.uid);

    await moveSeats(source.uid, target);

    expect(await readFields(`attendances/${event.id}_${target.uid}`)).toMatchObject({
      userId: target.uid,
      handle: target.handle,
    });
    expect(await readFields(`attendances/${event.id}_${source.uid}`)).toBeNull();
    expect(await readFields(`roomMembers/${roomId}_${target.uid}`)).not.toBeNull();
    expect(await readFields(`events/${event.id}`)).toMatchObject({
      attendeeCount: 2,
      waitlistCount: 1,
    });
  });

  test('keeps the position on a waitlist', async () => {
    const { source, target } = await createAccounts();
    const event = await createTestEvent({ waitlistedUsers: [source] });
    const expectedEntry = await readFields(`waitlistEntries/${event.id}_${source.uid}`);

    await moveSeats(source.uid, target);

    expect(await readFields(`waitlistEntries/${event.id}_${target.uid}`)).toMatchObject({
      joinedAt: expectedEntry?.joinedAt,
    });
  });

  test('replaces the target’s waitlist entry with the source’s seat', async () => {
    const { source, target } = await createAccounts();
    const event = await createTestEvent({ attendees: [source], waitlistedUsers: [target] });

    await moveSeats(source.uid, target);

    expect(await listParticipantIds('attendances', event.id)).toEqual([target.uid]);
    expect(await readFields(`events/${event.id}`)).toMatchObject({ waitlistCount: 0 });
  });

  test('releases the second seat of a reader who has two', async () => {
    const { source, target } = await createAccounts();
    const event = await createTestEvent({ attendees: [source, target] });

    await moveSeats(source.uid, target);

    expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 1 });
  });

  test('releases the seat when the host has blocked the target', async () => {
    const { source, target } = await createAccounts();
    const host = await createStoredUser({ isLinked: true });
    await createTestBlock(host, target);
    const event = await createTestEvent({ host, attendees: [source] });

    await moveSeats(source.uid, target);

    expect(await listParticipantIds('attendances', event.id)).toEqual([]);
  });

  test('keeps both seats at a meetup that has started', async () => {
    const { source, target } = await createAccounts();
    const event = await createTestEvent({
      attendees: [source, target],
      startsAt: Date.now() - HOUR_MS,
      endsAt: Date.now() + HOUR_MS,
    });

    await moveSeats(source.uid, target);

    expect(await readFields(`events/${event.id}`)).toMatchObject({ attendeeCount: 2 });
  });

  test('applies a host’s removal of the source to the target', async () => {
    const { source, target } = await createAccounts();
    await writeDocument(`eventRemovals/picnic_${source.uid}`, {
      eventId: 'picnic',
      userId: source.uid,
    });

    await moveSeats(source.uid, target);

    expect(await readFields(`eventRemovals/picnic_${target.uid}`)).not.toBeNull();
  });
});

describe('moveChatActivity', () => {
  test('moves a room membership', async () => {
    const { source, target } = await createAccounts();
    const roomId = createRoomId();
    await addRoomMember(roomId, source.uid);

    await moveChatActivity(source.uid, target);

    expect(await readFields(`roomMembers/${roomId}_${target.uid}`)).toMatchObject({
      userId: target.uid,
    });
    expect(await readFields(`roomMembers/${roomId}_${source.uid}`)).toBeNull();
  });

  test('adds no room past the target’s limit', async () => {
    const { source, target } = await createAccounts();
    await Promise.all(
      Array.from({ length: MAX_JOINED_ROOMS }, () => addRoomMember(createRoomId(), target.uid)),
    );
    const roomId = createRoomId();
    await addRoomMember(roomId, source.uid);

    await moveChatActivity(source.uid, target);

    expect(await readFields(`roomMembers/${roomId}_${target.uid}`)).toBeNull();
  });

  test('moves a reaction', async () => {
    const { source, target } = await createAccounts();
    const roomId = createRoomId();
    const reaction = { roomId, messageId: 'message', userId: source.uid, type: 'heart' };
    await writeDocument(`reactions/${getReactionId(roomId, 'message', source.uid)}`, reaction);

    await moveChatActivity(source.uid, target);

    expect(await readFields(`reactions/${getReactionId(roomId, 'message', target.uid)}`)).toEqual({
      ...reaction,
      userId: target.uid,
    });
  });

  test('moves a notification', async () => {
    const { source, target } = await createAccounts();
    await createNotification({ userId: source.uid, type: 'event_cancelled', subjectId: 'picnic' });

    await moveChatActivity(source.uid, target);

    expect(await readFields(`notifications/${target.uid}_event_cancelled_picnic`)).toMatchObject({
      userId: target.uid,
    });
  });
});
