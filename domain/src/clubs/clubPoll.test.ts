import { buildBook } from '../../../tests/support/factories';
import { tallyPoll } from './clubPoll';

const POLL = { candidates: ['kindred', 'circe'].map((id) => ({ id, book: buildBook({ id }) })) };

test('a member can vote for several books, but for each only once', () => {
  const votes = [
    { id: 'ana', candidateIds: ['kindred', 'circe'] },
    { id: 'ben', candidateIds: ['circe', 'circe'] },
  ];

  expect(tallyPoll(POLL, votes, ['ana', 'ben'])).toMatchObject({
    rows: [{ voteCount: 1 }, { voteCount: 2 }],
    voterCount: 2,
    leaders: [{ id: 'circe' }],
  });
});

test('the vote of someone who has left is not counted', () => {
  const tally = tallyPoll(POLL, [{ id: 'ben', candidateIds: ['circe'] }], ['ana']);

  expect(tally).toMatchObject({ voterCount: 0, leaders: [{ id: 'kindred' }, { id: 'circe' }] });
});
