import { buildProgressRecord as buildRecord } from '../../../tests/support/factories/journal';
import { applyJournalChanges, type ProgressRecord } from './journalEntry';
import {
  combineProgressRecords,
  planManualRecord,
  planProgressUpdate,
  planStaleRecordTrims,
} from './progressRecords';

function listRanges(...[records, changes]: Parameters<typeof applyJournalChanges>) {
  return (applyJournalChanges(records, changes) as ProgressRecord[]).map(
    ({ date, start, end }) => `${date}: ${start}-${end}`,
  );
}

test.each([
  ['overlapping ranges count once', [50, 80], [50, 95], 45],
  ['a range inside another adds nothing', [50, 95], [60, 70], 45],
  ['skipped pages do not count', [10, 20], [50, 55], 15],
])('on one day, %s', (_name, first, second, expectedAmount) => {
  const records = [first, second].map(([start, end]) => buildRecord({ start, end }));

  expect(combineProgressRecords(records)).toMatchObject([{ amount: expectedAmount }]);
});

test('the same pages of a second read count again', () => {
  const records = [buildRecord({ readNumber: 0 }), buildRecord({ readNumber: 1 })];

  expect(combineProgressRecords(records)).toHaveLength(2);
});

test("a step forward extends this device's record", () => {
  const record = buildRecord({ start: 50, end: 60 });
  const update = buildRecord({ start: 60, end: 61 });

  const changes = planProgressUpdate(update, [record], new Set([record.id]));

  expect(listRanges([record], changes)).toEqual(['2027-01-10: 50-61']);
});

test("a step forward leaves another device's record alone", () => {
  const record = buildRecord({ start: 50, end: 60 });

  const changes = planProgressUpdate(buildRecord({ start: 60, end: 61 }), [record], new Set());

  expect(listRanges([record], changes)).toEqual(['2027-01-10: 50-60', '2027-01-10: 60-61']);
});

test.each([
  [120, ['2027-01-09: 0-100', '2027-01-10: 100-120']],
  [90, ['2027-01-09: 0-100']],
])("going back from a mistyped page 210 to %d corrects only today's record", (end, expected) => {
  const records = [
    buildRecord({ date: '2027-01-09', start: 0, end: 100 }),
    buildRecord({ start: 100, end: 210 }),
  ];

  const changes = planProgressUpdate(buildRecord({ start: 210, end }), records, new Set());

  expect(listRanges(records, changes)).toEqual(expected);
});

test("logging yesterday takes those pages out of today's record", () => {
  const records = [buildRecord({ start: 50, end: 100 })];
  const record = buildRecord({ date: '2027-01-09', start: 50, end: 80 });

  expect(listRanges(records, planManualRecord(record, [], records))).toEqual([
    '2027-01-10: 80-100',
    '2027-01-09: 50-80',
  ]);
});

test('a correction that moves a record to an earlier day leaves one record', () => {
  const records = [buildRecord({ start: 50, end: 100 })];
  const record = buildRecord({ date: '2027-01-09', start: 50, end: 80 });

  expect(listRanges(records, planManualRecord(record, records, records))).toEqual([
    '2027-01-09: 50-80',
  ]);
});

describe('after a sync', () => {
  const monday = buildRecord({ date: '2027-01-08', createdAt: 1, start: 50, end: 95 });
  const tuesday = buildRecord({ date: '2027-01-09', createdAt: 2, start: 95, end: 110 });
  const staleRecord = buildRecord({ createdAt: 3, start: 50, end: 120 });

  test('a stale record gives up the pages of every earlier day that arrives', () => {
    const changes = planStaleRecordTrims([staleRecord], [staleRecord, tuesday, monday]);

    expect(listRanges([staleRecord], changes)).toEqual(['2027-01-10: 110-120']);
  });

  test('a stale record gives up the pages by which a known record was extended', () => {
    const record = { ...staleRecord, start: 70 };

    const changes = planStaleRecordTrims([{ ...monday, end: 70 }, record], [monday, record]);

    expect(listRanges([record], changes)).toEqual(['2027-01-10: 95-120']);
  });

  test('pages that the reader went back over stay when the earlier record was known', () => {
    const records = [monday, staleRecord];

    expect(planStaleRecordTrims(records, records)).toEqual([]);
  });

  test('records that arrive together are left to the device that made them', () => {
    expect(planStaleRecordTrims([], [monday, staleRecord])).toEqual([]);
  });
});
