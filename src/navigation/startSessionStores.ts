import { getBlockStore } from '@/features/blocking/store';
import { getCustomBookQueue } from '@/features/book-search/store';
import { getMessageQueue } from '@/features/chat/stores/messageQueue';
import { watchMessageCache } from '@/features/chat/stores/watchMessageCache';
import { getLibraryImportStore } from '@/features/library-import/store';
import { getLocationStore } from '@/features/location/store';
import { getReadingListStore } from '@/features/reading-list/store';
import { syncJoinedRooms } from '@/features/rooms/stores/syncJoinedRooms';
import type { Session } from '@/lib/session/Session';

/** Creates the stores that can hold unfinished work, so that it resumes before their screens open. */
export function startSessionStores(session: Session): void {
  getBlockStore(session);
  getReadingListStore(session);
  getCustomBookQueue(session);
  getLibraryImportStore(session);
  getLocationStore(session);
  syncJoinedRooms(session);
  getMessageQueue(session);
  watchMessageCache(session);
}
