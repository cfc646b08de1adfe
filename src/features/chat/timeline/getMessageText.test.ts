import { buildMessage } from '../../../../tests/support/factories';
import { getMessageText } from './getMessageText';

const message = buildMessage('book-moby-dick', { body: 'Moby-Dick is long', progressPercent: 78 });

test.each([
  ['an ordinary message', {}, false, 'Moby-Dick is long'],
  ['a slur', { body: 'what a retard' }, false, 'what a ******'],
  ['stored blank lines', { body: `a${'\n'.repeat(998)}b` }, false, 'a\n\nb'],
  ['a covered message', {}, true, 'Written at 78%'],
  ['a covered message at a quarter', { progressPercent: 75 }, true, 'Safe from 75%'],
  [
    'a covered message without a position',
    { progressPercent: null },
    true,
    'For readers who finished',
  ],
  ['a hidden message', { hidden: true }, false, 'This message was hidden after a report.'],
  ['a tombstone', { isDeleted: true }, false, 'This message was deleted.'],
])('getMessageText for %s', (_description, overrides, isCovered, expectedText) => {
  expect(getMessageText({ ...message, ...overrides }, isCovered)).toBe(expectedText);
});
