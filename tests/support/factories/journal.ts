import { randomUUID } from 'node:crypto';

import type { JournalNote, ProgressRecord } from '@inkgrove/domain';

function buildCommonFields() {
  return { id: randomUUID(), bookId: 'book', date: '2027-01-10', createdAt: Date.now() };
}

export function buildProgressRecord(overrides: Partial<ProgressRecord> = {}): ProgressRecord {
  const range = { readNumber: 0, unit: 'pages', start: 0, end: 10 } as const;
  return { ...buildCommonFields(), kind: 'progress', ...range, ...overrides };
}

export function buildJournalNote(overrides: Partial<JournalNote> = {}): JournalNote {
  return { ...buildCommonFields(), kind: 'note', text: 'Ask the club.', page: 112, ...overrides };
}
