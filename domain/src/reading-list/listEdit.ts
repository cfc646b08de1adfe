import { z } from 'zod';

import { type ClockReading, clockMeasurementSchema, estimateEditTime } from './editTime';
import { listFieldGroups } from './fieldGroups';
import { listEntryChangesSchema, listEntrySchema } from './listEntry';

/** One queued write to a list entry. The defaults describe an edit of format version 1. */
export const listEditSchema = z.object({
  bookId: z.string(),
  /** The entry to create, when the device held no entry or tombstone for the book. */
  newEntry: listEntrySchema.nullable(),
  /** Every field of each changed group. */
  changes: listEntryChangesSchema,
  /** What the reader saw of those groups before the edit. */
  base: listEntryChangesSchema.nullable().default(null),
  /** The server time of the edit, as the device estimated it with `clockMeasurement`. */
  updatedAt: z.number(),
  clockMeasurement: clockMeasurementSchema.nullable().default(null),
  /** True when the device clock was wrong by an unknown amount; `updatedAt` is then the send time. */
  isTimeUnknown: z.boolean().default(false),
});
export type ListEdit = z.infer<typeof listEditSchema>;

function isPageStep({ changes, base }: ListEdit): boolean {
  return (
    listFieldGroups(changes).every((group) => group === 'progress') &&
    changes.status === 'reading' &&
    base?.status === 'reading'
  );
}

/** Coalesces two page steps. Returns null for other edits, since each needs its own time and base. */
export function coalesceListEdits(earlierEdit: ListEdit, laterEdit: ListEdit): ListEdit | null {
  return isPageStep(earlierEdit) && isPageStep(laterEdit)
    ? { ...laterEdit, base: earlierEdit.base }
    : null;
}

/** Returns `edit` with the time that the clock measurement at sending implies. */
export function correctEditTime(edit: ListEdit, atSend: ClockReading): ListEdit {
  const time = estimateEditTime(
    {
      time: edit.updatedAt,
      measurement: edit.clockMeasurement ?? { ...atSend.measurement, measuredAt: 0 },
    },
    atSend,
  );
  return { ...edit, updatedAt: time ?? atSend.time, isTimeUnknown: time === null };
}
