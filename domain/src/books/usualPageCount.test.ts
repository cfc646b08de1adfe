import { selectUsualPageCount } from './usualPageCount';

test.each([
  [[], null],
  [[512, 47, 512], 512],
  [[47, 470, 4700], 470],
  [[480, 512], 480],
])('the usual count of %j is %j', (pageCounts, expectedCount) => {
  expect(selectUsualPageCount(pageCounts)).toBe(expectedCount);
});
