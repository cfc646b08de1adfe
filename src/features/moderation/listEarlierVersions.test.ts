import { listEarlierVersions } from './listEarlierVersions';

const LATEST = { title: 'Poetry night', text: 'All welcome' };

test.each([
  ['an unchanged copy', {}, []],
  ['an edited text', { text: 'Come alone' }, ['Come alone']],
  ['an edited title', { title: 'Teens only' }, ['Teens only\nAll welcome']],
])('listEarlierVersions for two reports of %s', (_description, fields, expectedVersions) => {
  const report = { content: { ...LATEST, ...fields } };

  expect(listEarlierVersions(LATEST, [report, report])).toEqual(expectedVersions);
});
