import { calculateLevel, calculateLevelProgress } from './levels';

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [149, 2],
  [150, 3],
  [399, 3],
  [400, 4],
  [999, 4],
  [1000, 5],
  [2499, 5],
  [2500, 6],
  [100000, 6],
])('calculateLevel maps %i stars to level %i', (stars, expectedLevel) => {
  expect(calculateLevel(stars)).toBe(expectedLevel);
});

test('calculateLevel rejects negative stars', () => {
  expect(() => calculateLevel(-1)).toThrow('stars must not be negative, got -1');
});

test('calculateLevelProgress measures from the start of the current level', () => {
  expect(calculateLevelProgress(96)).toEqual({ level: 2, starsToNextLevel: 54, percent: 46 });
});

test('calculateLevelProgress stays below 100 percent one star before the next level', () => {
  expect(calculateLevelProgress(2499).percent).toBe(99);
});

test('calculateLevelProgress has no next level at level 6', () => {
  expect(calculateLevelProgress(2500)).toEqual({ level: 6, starsToNextLevel: null, percent: 100 });
});
