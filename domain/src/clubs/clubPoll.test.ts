import { buildBook } from '../../../tests/support/factories';
import { tallyPoll } from './clubPoll';

const POLL = { candidates: ['kindred', 'circe'].map((id) => ({ id, book: buildBook({ id }) })) };

test('a member can vote for several books', () => {
  const members = [{ votedIds: ['kindred', 'circe'] }, { votedIds: ['circe'] }, { votedIds: [] }];

  expect(tallyPoll(POLL, members)).toMatchObject({
    rows: [{ voteCount: 1 }, { voteCount: 2 }],
    voterCount: 2,
    leaders: [{ id: 'circe' }],
  });
});

test('every candidate leads when nobody has voted', () => {
  const tally = tallyPoll(POLL, [{ votedIds: [] }]);

  expect(tally).toMatchObject({ voterCount: 0, leaders: [{ id: 'kindred' }, { id: 'circe' }] });
});
