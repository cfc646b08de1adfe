import { randomUUID } from 'node:crypto';

import type { JournalEntry, JournalNote, ProgressRecord } from '@inkgrove/domain';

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

/** Returns a stored outbox operation that the server has permanently rejected. */
export function buildFailedJournalOperation(entry: JournalEntry) {
  return {
    sequence: 1,
    kind: 'journal_change',
    targetId: entry.id,
    payload: { entry, isDeleted: false },
    queuedAt: 0,
    rejectionCount: 3,
    failureReason: 'permission_denied',
  };
}
