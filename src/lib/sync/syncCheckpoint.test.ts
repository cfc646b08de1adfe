import { HOUR_MS } from '@inkgrove/domain';

import { selectResumeCursor } from './syncCheckpoint';

const NOW = 100 * HOUR_MS;

test('resumes after the last write when every write is old', () => {
  const cursors = [
    { id: 'a', syncedAt: HOUR_MS },
    { id: 'b', syncedAt: 2 * HOUR_MS },
  ];

  expect(selectResumeCursor(cursors, NOW)?.id).toBe('b');
});

test('resumes before a recent write', () => {
  const cursors = [
    { id: 'a', syncedAt: HOUR_MS },
    { id: 'b', syncedAt: NOW },
  ];

  expect(selectResumeCursor(cursors, NOW)?.id).toBe('a');
});

test('overlaps at most 4 documents of a recent batch', () => {
  const cursors = Array.from({ length: 200 }, (_, index) => ({
    id: `${index + 1}`,
    syncedAt: NOW,
  }));

  expect(selectResumeCursor(cursors, NOW)?.id).toBe('196');
});

test('returns null when every write is in the overlap', () => {
  expect(selectResumeCursor([{ id: 'a', syncedAt: NOW }], NOW)).toBeNull();
});
