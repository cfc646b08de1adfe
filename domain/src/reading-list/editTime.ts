import { z } from 'zod';

import { MINUTE_MS } from '../durations';

/** Covers the error of a clock measurement, which is at most one round trip. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const clockMeasurementSchema = z.object({
  /** Server time minus device time. */
  offsetMs: z.number(),
  /** The server time of the measurement. */
  measuredAt: z.number(),
});

/** The server time as a device estimates it, and the measurement behind that estimate. */
export const clockReadingSchema = z.object({
  time: z.number(),
  measurement: clockMeasurementSchema,
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

/**
 * Returns the server time of an edit that is being sent, or null when it cannot be determined.
 * The device clock can change before or after an offline edit, so either the earlier or the current
 * offset applies. The edit lies between the earlier measurement and now, which usually excludes one.
 */
export function estimateEditTime(atEdit: ClockReading, atSend: ClockReading): number | null {
  const offsetChangeMs = atSend.measurement.offsetMs - atEdit.measurement.offsetMs;
  const candidateTimes =
    Math.abs(offsetChangeMs) <= CLOCK_TOLERANCE_MS
      ? [atEdit.time]
      : [atEdit.time, atEdit.time + offsetChangeMs];
  const [time, otherTime] = candidateTimes.filter(
    (candidateTime) =>
      candidateTime >= atEdit.measurement.measuredAt - CLOCK_TOLERANCE_MS &&
      candidateTime <= atSend.time + CLOCK_TOLERANCE_MS,
  );
  return time === undefined || otherTime !== undefined ? null : Math.min(time, atSend.time);
}
