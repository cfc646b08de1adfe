import { HOUR_MS } from '@inkgrove/domain';
import { Timestamp } from 'firebase/firestore';

import {
  assertFails,
  assertSucceeds,
  createRulesClient,
  createRulesUser,
  seedDocument,
} from '../support/rules';

const OPEN_POLL = 'clubs/lanterns/polls/open';
const VOTE = { candidateIds: ['kindred'] };

function seedPoll(pollId: string, closesAt: number, tiedIds: string[] = []) {
  return seedDocument(`clubs/lanterns/polls/${pollId}`, {
    candidateIds: ['kindred', 'circe'],
    closesAt: Timestamp.fromMillis(closesAt),
    tiedIds,
  });
}

beforeAll(async () => {
  await Promise.all([
    ...['member', 'requester', 'stranger'].map((id) => createRulesUser({ id, isLinked: true })),
    createRulesUser({ id: 'suspended', suspendedUntil: Date.now() + HOUR_MS }),
    ...['member', 'suspended'].map((userId) =>
      seedDocument(`clubMembers/lanterns_${userId}`, { clubId: 'lanterns', userId }),
    ),
    seedDocument('clubJoinRequests/lanterns_requester', {
      clubId: 'lanterns',
      userId: 'requester',
    }),
    seedPoll('open', Date.now() + HOUR_MS),
    seedPoll('due', Date.now() - HOUR_MS),
    seedPoll('tied', Date.now() + HOUR_MS, ['kindred', 'circe']),
  ]);
});

test('a member reads a poll and its votes, and casts and changes a vote', async () => {
  const client = createRulesClient('member');

  await assertSucceeds(client.getDocument(OPEN_POLL));
  await assertSucceeds(client.listDocuments(`${OPEN_POLL}/votes`));
  await assertSucceeds(client.setDocument(`${OPEN_POLL}/votes/member`, VOTE));
  await assertSucceeds(client.setDocument(`${OPEN_POLL}/votes/member`, { candidateIds: [] }));
});

test.each(['requester', 'stranger', null])('%s can neither read a poll nor vote', async (uid) => {
  const client = createRulesClient(uid);

  await assertFails(client.getDocument(OPEN_POLL));
  await assertFails(client.listDocuments(`${OPEN_POLL}/votes`));
  await assertFails(client.setDocument(`${OPEN_POLL}/votes/${uid}`, VOTE));
});

test.each([
  ["another member's vote", `${OPEN_POLL}/votes/suspended`, VOTE],
  ['a vote for an unknown book', `${OPEN_POLL}/votes/member`, { candidateIds: ['babel'] }],
  ['a vote with another field', `${OPEN_POLL}/votes/member`, { ...VOTE, note: 'text' }],
  ['a vote after the closing time', 'clubs/lanterns/polls/due/votes/member', VOTE],
  ['a vote in a tied poll', 'clubs/lanterns/polls/tied/votes/member', VOTE],
  ['the poll itself', OPEN_POLL, { tiedIds: [] }],
])('a member cannot write %s', async (_, documentPath, fields) => {
  await assertFails(createRulesClient('member').setDocument(documentPath, fields));
});

test('a suspended member cannot vote', async () => {
  await assertFails(
    createRulesClient('suspended').setDocument(`${OPEN_POLL}/votes/suspended`, VOTE),
  );
});
