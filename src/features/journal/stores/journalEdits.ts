import {
  createJournalDeletion,
  type DayRecord,
  formatLocalDate,
  type JournalNote,
  planManualRecord,
  planProgressUpdate,
  type ProgressUpdate,
  type RecordContent,
} from '@inkgrove/domain';

import { showErrorToast } from '@/components/showErrorToast';
import { getReadingListStore } from '@/features/reading-list/store';
import {
  advanceProgress,
  getPosition,
  subscribeToProgress,
} from '@/features/reading-list/stores/readingPosition';
import { createId } from '@/lib/createId';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { getJournalStore } from './journalStore';

function createIdentity({ clock }: Session): { id: string; createdAt: number } {
  return { id: createId(), createdAt: Math.round(clock.getTime()) };
}

/** Records each progress update of this device for its day. */
export const startProgressRecorder = memoizePerSession((session) => {
  const ownRecordIds = new Set<string>();
  let lastUpdate = Promise.resolve();

  async function recordUpdate(update: ProgressUpdate): Promise<void> {
    const date = formatLocalDate(session.clock.getTime());
    const record = { ...update, ...createIdentity(session), date, kind: 'progress' } as const;
    const { readRecordsSince, saveChanges } = getJournalStore(session).getState();
    const changes = planProgressUpdate(record, await readRecordsSince(date), ownRecordIds);
    ownRecordIds.add(record.id);
    await saveChanges(changes);
  }

  const unsubscribe = subscribeToProgress(session, (update) => {
    // One at a time, so that each sees the record of the one before.
    lastUpdate = lastUpdate.then(() => recordUpdate(update)).catch(showErrorToast);
  });
  session.onDispose(unsubscribe);
  return unsubscribe;
});

/** A record that ends past the reader's position in the book also moves that position. */
export async function saveManualRecord(
  session: Session,
  content: RecordContent,
  replacedRecord: DayRecord | null,
): Promise<void> {
  const { bookId, date, readNumber, unit, end } = content;
  const { readRecordsSince, saveChanges } = getJournalStore(session).getState();
  const records = await readRecordsSince(date);
  const record = { ...content, ...createIdentity(session) };
  await saveChanges(planManualRecord(record, replacedRecord?.records ?? [], records));

  const entry = getReadingListStore(session).getState().entriesByBookId.get(bookId);
  const position = getPosition(session, bookId);
  const isCurrentRead =
    entry?.status === 'reading' && entry.deletedAt === null && entry.rereadCount === readNumber;
  if (isCurrentRead && position?.unit === unit && end > position.value) {
    await advanceProgress(session, bookId, end);
  }
}

/** An edit is a new entry in place of the old, so that when two devices edit a note both texts stay. */
export function saveNote(
  session: Session,
  fields: Pick<JournalNote, 'bookId' | 'kind' | 'text' | 'page'>,
  replacedNote: JournalNote | null,
): Promise<void> {
  const { id, createdAt } = createIdentity(session);
  const entry = { createdAt, date: formatLocalDate(createdAt), ...replacedNote, ...fields, id };
  return getJournalStore(session)
    .getState()
    .saveChanges([
      { entry, isDeleted: false },
      ...(replacedNote === null ? [] : [createJournalDeletion(replacedNote)]),
    ]);
}
