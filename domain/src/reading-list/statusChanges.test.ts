import { buildListEntry } from '../../../tests/support/factories';
import { abandonReading, changeStatus, startReread } from './statusChanges';

const TODAY = '2026-03-14';
const readingEntry = buildListEntry({
  userId: 'ana',
  status: 'reading',
  totalPages: 300,
  currentPage: 150,
  percent: 50,
  startedAt: '2026-03-01',
});
const readEntry = buildListEntry({
  userId: 'ana',
  status: 'read',
  startedAt: '2024-05-01',
  finishedAt: '2024-05-20',
  rating: 4.25,
});

describe('changeStatus', () => {
  test('read sets 100%, the last page and the finish date', () => {
    expect(changeStatus(readingEntry, 'read', TODAY)).toMatchObject({
      status: 'read',
      percent: 100,
      currentPage: 300,
      finishedAt: TODAY,
    });
  });

  test('read never finishes before the start date', () => {
    expect(
      changeStatus({ ...readingEntry, startedAt: '2026-03-15' }, 'read', TODAY).finishedAt,
    ).toBe('2026-03-15');
  });

  test('read on a read entry keeps the finish date', () => {
    expect(changeStatus(readEntry, 'read', TODAY)).not.toHaveProperty('finishedAt');
  });

  test('reading starts a Want to read entry today', () => {
    expect(changeStatus(buildListEntry({ userId: 'ana' }), 'reading', TODAY).startedAt).toBe(TODAY);
  });

  test('reading clears the finish date and keeps the start date', () => {
    expect(changeStatus(readEntry, 'reading', TODAY)).toMatchObject({
      startedAt: '2024-05-01',
      finishedAt: null,
    });
  });

  test('reading resumes an abandoned entry', () => {
    expect(changeStatus({ ...readingEntry, isAbandoned: true }, 'reading', TODAY)).toEqual({
      status: 'reading',
      isAbandoned: false,
    });
  });

  test('want keeps the page of an entry in progress', () => {
    expect(changeStatus(readingEntry, 'want', TODAY)).toEqual({
      status: 'want',
      isAbandoned: false,
    });
  });

  test('want resets the progress and dates of a read entry', () => {
    expect(changeStatus(readEntry, 'want', TODAY)).toMatchObject({
      percent: 0,
      currentPage: null,
      startedAt: null,
      finishedAt: null,
    });
  });
});

describe('startReread', () => {
  test('starts at 0% and keeps the earlier dates and the rating', () => {
    expect({ ...readEntry, ...startReread(readEntry, TODAY) }).toMatchObject({
      status: 'reading',
      percent: 0,
      startedAt: TODAY,
      finishedAt: null,
      rating: 4.25,
      previousReads: [{ startedAt: '2024-05-01', finishedAt: '2024-05-20' }],
    });
  });

  test('ignores an entry that is not read', () => {
    expect(startReread(readingEntry, TODAY)).toEqual({});
  });
});

describe('abandonReading', () => {
  test('changes only isAbandoned', () => {
    expect(abandonReading(readingEntry)).toEqual({ isAbandoned: true });
  });

  test('ignores a read entry', () => {
    expect(abandonReading(readEntry)).toEqual({});
  });
});
