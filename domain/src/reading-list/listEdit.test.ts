import { buildListEntry } from '../../../tests/support/factories';
import { createChangeEdit } from './createListEdit';
import { coalesceListEdits, listEditSchema } from './listEdit';
import type { ListEntryChanges } from './listEntry';

const entry = buildListEntry({ userId: 'ana', status: 'reading', currentPage: 150, percent: 50 });

function coalesceChanges(earlierChanges: ListEntryChanges, laterChanges: ListEntryChanges) {
  const measurement = { offsetMs: 0, measuredAt: 0 };
  return coalesceListEdits(
    listEditSchema.parse(createChangeEdit(entry, earlierChanges, { time: 1000, measurement })),
    listEditSchema.parse(
      createChangeEdit({ ...entry, ...earlierChanges }, laterChanges, { time: 2000, measurement }),
    ),
  );
}

test('two page steps coalesce into the later page, made on the earlier base', () => {
  expect(coalesceChanges({ currentPage: 151 }, { currentPage: 152 })).toMatchObject({
    changes: { currentPage: 152 },
    base: { currentPage: 150 },
    updatedAt: 2000,
  });
});

test.each<[ListEntryChanges, ListEntryChanges]>([
  [{ currentPage: 151 }, { rating: 5 }],
  [{ currentPage: 151 }, { status: 'read' }],
  [{ review: 'Slow start.' }, { review: 'It picks up.' }],
])('%j and %j do not coalesce', (earlierChanges, laterChanges) => {
  expect(coalesceChanges(earlierChanges, laterChanges)).toBeNull();
});
