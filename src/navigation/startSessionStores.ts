import { getBlockStore } from '@/features/blocking/store';
import { getCustomBookQueue, getEntryCoverQueue } from '@/features/book-search/store';
import { getMessageQueue } from '@/features/chat/stores/messageQueue';
import { migrateStatedProgress } from '@/features/chat/stores/spoilerSettingsStore';
import { watchMessageCache } from '@/features/chat/stores/watchMessageCache';
import { startProgressRecorder } from '@/features/journal/stores/journalEdits';
import { getJournalStore } from '@/features/journal/stores/journalStore';
import { getLibraryImportStore } from '@/features/library-import/store';
import { getLocationStore } from '@/features/location/store';
import { getReadingListStore } from '@/features/reading-list/store';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { syncJoinedRooms } from '@/features/rooms/stores/syncJoinedRooms';
import type { OperationKind } from '@/lib/outbox/Operation';
import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

/** The store that registers each kind's handler. Without it, a stored operation is never sent. */
const STORE_GETTERS_BY_KIND: Record<OperationKind, (session: Session) => object> = {
  block: getBlockStore,
  custom_book: getCustomBookQueue,
  entry_cover: getEntryCoverQueue,
  journal_change: getJournalStore,
  list_edit: getReadingListStore,
  marks_edit: getBookMarksStore,
  message: getMessageQueue,
  room_membership: getMembershipStore,
  shared_position: getLocationStore,
};

/** Creates the stores that can hold unfinished work, so that it resumes before their screens open. */
export function startSessionStores(session: Session): void {
  Object.values(STORE_GETTERS_BY_KIND).forEach((getStore) => getStore(session));
  getLibraryImportStore(session);
  startProgressRecorder(session);
  syncJoinedRooms(session);
  watchMessageCache(session);
  runInBackground('migrateStatedProgress', migrateStatedProgress(session));
}
