import {
  createJournalDeletion,
  type JournalChange,
  type ProgressRecord,
  type RecordContent,
} from './journalEntry';

/** What every device recorded of one read on one day. */
export interface DayRecord extends RecordContent {
  /** The length of the union of the records' ranges. */
  amount: number;
  records: ProgressRecord[];
}

function getReadKey({ bookId, readNumber, unit }: RecordContent): string {
  return `${bookId}/${readNumber}/${unit}`;
}

export function combineProgressRecords(records: readonly ProgressRecord[]): DayRecord[] {
  const dayRecordsByKey = new Map<string, DayRecord>();
  for (const record of [...records].sort((first, second) => first.start - second.start)) {
    const key = `${record.date}/${getReadKey(record)}`;
    const earlier = dayRecordsByKey.get(key) ?? {
      ...record,
      end: record.start,
      amount: 0,
      records: [],
    };
    dayRecordsByKey.set(key, {
      ...earlier,
      end: Math.max(earlier.end, record.end),
      amount: earlier.amount + Math.max(0, record.end - Math.max(record.start, earlier.end)),
      records: [...earlier.records, record],
    });
  }
  return [...dayRecordsByKey.values()];
}

function changeRange(record: ProgressRecord, start: number, end: number): JournalChange {
  return start < end
    ? { entry: { ...record, start, end }, isDeleted: false }
    : createJournalDeletion(record);
}

/**
 * Returns the changes that record `update`. A step forward extends a record in `ownRecordIds` that
 * it continues; other records are left alone, since another device may be extending them. A step
 * back corrects the day: what lay beyond the new position was not read.
 */
export function planProgressUpdate(
  update: ProgressRecord,
  records: readonly ProgressRecord[],
  ownRecordIds: ReadonlySet<string>,
): JournalChange[] {
  const sameDayRecords = records.filter(
    (record) => record.date === update.date && getReadKey(record) === getReadKey(update),
  );
  if (update.end <= update.start) {
    return sameDayRecords
      .filter((record) => update.end < update.start && record.end > update.end)
      .map((record) => changeRange(record, record.start, update.end));
  }
  const baseRecord =
    sameDayRecords.find(({ id, end }) => ownRecordIds.has(id) && end === update.start) ?? update;
  return [changeRange(baseRecord, baseRecord.start, update.end)];
}

/** Returns the change that takes the pages of `earlierRecords` off the start of `record`, if any. */
function trimRecord(
  record: ProgressRecord,
  earlierRecords: readonly ProgressRecord[],
): JournalChange[] {
  const start = earlierRecords
    .filter((other) => other.date < record.date && getReadKey(other) === getReadKey(record))
    .sort((first, second) => first.start - second.start)
    .reduce(
      (position, other) => (other.start <= position ? Math.max(position, other.end) : position),
      record.start,
    );
  return start === record.start ? [] : [changeRange(record, start, record.end)];
}

/**
 * Returns the changes that put `record` in place of `replacedRecords`. A later day's record that
 * starts inside it gives up those pages: they were entered late, not read twice.
 */
export function planManualRecord(
  record: ProgressRecord,
  replacedRecords: readonly ProgressRecord[],
  records: readonly ProgressRecord[],
): JournalChange[] {
  const otherRecords = records.filter(
    (other) => !replacedRecords.some(({ id }) => id === other.id),
  );
  return [
    { entry: record, isDeleted: false },
    ...replacedRecords.map(createJournalDeletion),
    ...otherRecords.flatMap((other) => trimRecord(other, [record])),
  ];
}

/**
 * Compares a device's records before and after a sync. A record that it made before it received an
 * earlier day's reading starts at a stale position, so this returns the changes that trim it. Pages
 * that the reader went back over stay: the device had the earlier record at that time.
 */
export function planStaleRecordTrims(
  recordsBefore: readonly ProgressRecord[],
  recordsAfter: readonly ProgressRecord[],
): JournalChange[] {
  const previousEndsById = new Map(recordsBefore.map(({ id, end }) => [id, end]));
  const receivedRecords = recordsAfter.filter(
    ({ id, end }) => end > (previousEndsById.get(id) ?? 0),
  );
  const receivedBookIds = new Set(receivedRecords.map(({ bookId }) => bookId));
  return recordsAfter
    .filter(({ id, bookId }) => previousEndsById.has(id) && receivedBookIds.has(bookId))
    .flatMap((record) =>
      trimRecord(
        record,
        receivedRecords.filter(({ createdAt }) => createdAt < record.createdAt),
      ),
    );
}
