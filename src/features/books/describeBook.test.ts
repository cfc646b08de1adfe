import { describeBook } from './describeBook';

test.each([
  ['Frank Herbert', 1965, 'Frank Herbert · 1965'],
  ['Homer', -700, 'Homer · 700 BCE'],
  ['Ana Reyes', null, 'Ana Reyes'],
])('describeBook with author %s and year %s returns "%s"', (author, year, expectedText) => {
  expect(describeBook({ author, year })).toBe(expectedText);
});
