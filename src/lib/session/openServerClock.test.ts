import { calculateClockOffsetMs } from './openServerClock';

test.each([
  ['a correct clock and a slow call', 4_900, 0],
  ['a device clock that is behind', 65_000, 60_000],
  ['a device clock that is ahead', 400, -600],
])('calculateClockOffsetMs with %s', (_, serverTime, expectedOffsetMs) => {
  expect(calculateClockOffsetMs(1_000, serverTime, 5_000)).toBe(expectedOffsetMs);
});
