import '../support/separateProject';

import { getReactionId, type Message, MINUTE_MS, type ModerationCase } from '@inkgrove/domain';

import { writeMessageTombstone } from '@/features/chat/api/messages';
import { type MessagePages, startMessagePager } from '@/features/chat/stores/startMessagePager';

import { syncHandleCopies } from '../../functions/src/accounts/syncHandleCopies';
import { updateReactionCount } from '../../functions/src/chat/updateReactionCount';
import { DELETION_POLICIES } from '../../functions/src/deletion/deletionPolicies';
import { hideTarget } from '../../functions/src/moderation/targetVisibility';
import { adminFirestore, writeDocument } from '../support/admin';
import { openTestDevice } from '../support/openTestDevice';
import { createTestMessage, createTestMessages, createTestRoom } from '../support/rooms';
import { createStoredUser } from '../support/users';
import { waitUntil, waitUntilPasses } from '../support/waitUntil';

/** Opens a room of the user's own messages at the one with the number `anchorNumber`. */
async function openPager(messageCount: number, anchorNumber = messageCount) {
  const [{ id: roomId }, user] = await Promise.all([createTestRoom(), createStoredUser()]);
  const messages = await createTestMessages(roomId, messageCount, {
    author: user,
    sentAt: Date.now() - MINUTE_MS,
  });
  const getMessage = (number: number) => messages[number - 1] as Message;
  const device = await openTestDevice(user);
  const emissions: MessagePages[] = [];
  const pager = startMessagePager(device.session, roomId, getMessage(anchorNumber).sentAt, {
    onData: (pages) => emissions.push(pages),
    onError: (error) => {
      throw error;
    },
  });
  device.session.onDispose(pager.stop);
  // The second follows the first snapshot of the listener on edits.
  await waitUntil(() => emissions.length >= 2);

  function waitUntilPagesMatch(expected: Partial<MessagePages> & { count: number }) {
    return waitUntilPasses(() => {
      const pages = emissions.at(-1);
      expect({ ...pages, count: pages?.items.length }).toMatchObject(expected);
    });
  }

  function waitUntilMessageMatches(number: number, expected: Partial<Message>) {
    return waitUntilPasses(() =>
      expect(emissions.at(-1)?.items.find(({ id }) => id === getMessage(number).id)).toMatchObject(
        expected,
      ),
    );
  }

  return {
    ...pager,
    roomId,
    user,
    device,
    emissions,
    getMessage,
    waitUntilPagesMatch,
    waitUntilMessageMatches,
  };
}

test('a page on each side of the anchor loads first, and the rest on request', async () => {
  const pager = await openPager(80, 35);
  await pager.waitUntilPagesMatch({ count: 60, hasOlder: true, hasNewer: true });

  pager.loadOlder();
  pager.loadNewer();

  await pager.waitUntilPagesMatch({ count: 80, hasOlder: false, hasNewer: false });
});

test('a burst of more than the latest messages leaves no gap, and never reads as a backlog', async () => {
  const pager = await openPager(3);

  await createTestMessages(pager.roomId, 12);

  await pager.waitUntilPagesMatch({ count: 15 });
  expect(pager.emissions.filter(({ hasNewer }) => hasNewer)).toEqual([]);
});

test('after many missed messages, one page loads and the rest wait for a request', async () => {
  const pager = await openPager(3);
  pager.device.connectivity.setOnline(false);
  await createTestMessages(pager.roomId, 60);

  pager.device.connectivity.setOnline(true);

  await pager.waitUntilPagesMatch({ count: 33, hasNewer: true });
});

test('a page that is requested offline loads on reconnecting', async () => {
  const pager = await openPager(40);
  pager.device.connectivity.setOnline(false);
  pager.loadOlder();

  pager.device.connectivity.setOnline(true);

  await pager.waitUntilPagesMatch({ count: 40, isLoadingOlder: false });
});

test('a new message arrives after the last page of a backlog', async () => {
  const pager = await openPager(40, 1);
  pager.loadNewer();
  await pager.waitUntilPagesMatch({ count: 40, hasNewer: false });

  await createTestMessage(pager.roomId);

  await pager.waitUntilPagesMatch({ count: 41 });
});

describe('a loaded message that is not among the latest receives', () => {
  test('its deletion', async () => {
    const pager = await openPager(10);

    await writeMessageTombstone(pager.device.session, pager.getMessage(1));

    await pager.waitUntilMessageMatches(1, { isDeleted: true, body: '' });
  });

  test("a moderator's hide", async () => {
    const pager = await openPager(10);
    const { id, roomId } = pager.getMessage(1);
    const moderationCase = { id, target: { type: 'message', id, roomId } } as ModerationCase;

    await adminFirestore.runTransaction((transaction) => hideTarget(transaction, moderationCase));

    await pager.waitUntilMessageMatches(1, { hidden: true, body: '' });
  });

  test("the deletion of its author's account", async () => {
    const pager = await openPager(10);

    await DELETION_POLICIES.messages.apply({ userId: pager.user.id, shouldEraseMessages: false });

    await pager.waitUntilMessageMatches(1, { authorHandle: 'Deleted reader' });
  });

  test('a reaction count', async () => {
    const pager = await openPager(10);
    const reaction = {
      roomId: pager.roomId,
      messageId: pager.getMessage(1).id,
      type: 'love',
    } as const;
    await writeDocument(
      `reactions/${getReactionId(pager.roomId, reaction.messageId, 'reader')}`,
      reaction,
    );

    await updateReactionCount(reaction);

    await pager.waitUntilMessageMatches(1, { reactionCounts: { love: 1 } });
  });

  test("its author's new handle, on an earlier page too", async () => {
    const pager = await openPager(40);
    pager.loadOlder();
    await waitUntil(() => pager.emissions.filter(({ hasOlder }) => !hasOlder).length >= 2);
    await adminFirestore.doc(`users/${pager.user.id}`).update({ handle: 'renamed' });

    await syncHandleCopies(pager.user.id);

    await pager.waitUntilMessageMatches(1, { authorHandle: 'renamed' });
  });
});
