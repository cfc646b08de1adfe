import { DAY_MS, HOUR_MS } from '../durations';
import { estimateEditTime } from './editTime';

const EDIT_TIME = 100 * DAY_MS;

function estimateTime(errorAtEditMs: number, errorAtSendMs: number, offlineMs = HOUR_MS) {
  const sendTime = EDIT_TIME + offlineMs;
  return estimateEditTime(
    {
      time: EDIT_TIME + errorAtEditMs,
      measurement: { offsetMs: 0, measuredAt: EDIT_TIME - offlineMs },
    },
    { time: sendTime, measurement: { offsetMs: -errorAtSendMs, measuredAt: sendTime } },
  );
}

test.each([
  ['is right', 0, 0],
  ['has been a day fast since before the edit', DAY_MS, DAY_MS],
  ['has been a day slow since before the edit', -DAY_MS, -DAY_MS],
  ['went a day fast after the edit', 0, DAY_MS],
  ['went a day slow after the edit', 0, -DAY_MS],
])('estimateEditTime finds the time when the clock %s', (_description, atEditMs, atSendMs) => {
  expect(estimateTime(atEditMs, atSendMs)).toBe(EDIT_TIME);
});

test.each([DAY_MS, -DAY_MS])(
  'estimateEditTime returns null when an error of %i ms was corrected before sending',
  (errorMs) => {
    expect(estimateTime(errorMs, 0)).toBeNull();
  },
);

test('estimateEditTime returns null when both offsets give a possible time', () => {
  expect(estimateTime(DAY_MS, DAY_MS, 7 * DAY_MS)).toBeNull();
});
