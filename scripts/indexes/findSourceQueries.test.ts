import { parseSourceQueries } from './findSourceQueries';

test.each([
  ['Admin', "rooms.where('kind', '==', kind).orderBy('lastMessageAt', 'desc').limit(1)"],
  ['client', "query(rooms, where('kind', 'in', kinds), orderBy('lastMessageAt', 'desc'))"],
])('parseSourceQueries reads a query of the %s SDK', (_sdkName, sourceText) => {
  expect(parseSourceQueries('api.ts', sourceText)).toEqual([
    { location: 'api.ts:1', baseText: 'rooms', where: ['kind'], orderBy: ['lastMessageAt desc'] },
  ]);
});

test('parseSourceQueries counts a range filter as an order', () => {
  expect(parseSourceQueries('api.ts', "events.where('endsAt', '<=', now)")).toMatchObject([
    { where: [], orderBy: ['endsAt'] },
  ]);
});
