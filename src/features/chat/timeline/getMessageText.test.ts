import { getMessageText } from './getMessageText';

const message = { body: 'Moby-Dick is long', progressPercent: 78, hidden: false, isDeleted: false };

test.each([
  ['an ordinary message', {}, false, 'Moby-Dick is long'],
  ['a slur', { body: 'what a retard' }, false, 'what a ******'],
  ['a covered message', {}, true, 'Written at 78%'],
  ['a hidden message', { hidden: true }, false, 'This message was hidden after a report.'],
  ['a tombstone', { isDeleted: true }, false, 'This message was deleted.'],
])('getMessageText for %s', (_description, overrides, isCovered, expectedText) => {
  expect(getMessageText({ ...message, ...overrides }, isCovered)).toBe(expectedText);
});
