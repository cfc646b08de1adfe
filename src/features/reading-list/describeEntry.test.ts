import { buildListEntry } from '../../../tests/support/factories';
import { describeStart } from './describeEntry';

test.each([
  [{ status: 'want' }, 'Not started'],
  [{ status: 'reading' }, 'In progress'],
  [{ status: 'reading', isAbandoned: true }, 'Stopped'],
  [{ status: 'reading', startedAt: '2024-05-01' }, 'Started 1 May 2024'],
] as const)('describeStart of %j is "%s"', (fields, expectedText) => {
  expect(describeStart(buildListEntry({ userId: 'ana', ...fields }))).toBe(expectedText);
});
