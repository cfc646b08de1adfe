import { calculateGoalPace, readingGoalFormSchema, replaceReadingGoal } from './readingGoal';

test.each([
  [10, -2],
  [12, 0],
  [15, 3],
])('halfway through a goal of 24, %i books is a pace of %i', (finishedCount, expectedPace) => {
  expect(calculateGoalPace(24, finishedCount, new Date(2026, 6, 3).getTime())).toBe(expectedPace);
});

test.each(['0', '10000', '2.5', 'ten'])('the goal form rejects %s', (bookCount) => {
  expect(readingGoalFormSchema.safeParse({ bookCount }).error?.issues[0]?.message).toBe(
    'Enter a number from 1 to 9,999',
  );
});

test('removing a goal keeps the goals of other years', () => {
  expect(replaceReadingGoal({ 2026: 12, 2027: 24 }, 2027, null)).toEqual({ 2026: 12 });
});
