import { formatLibraryExport, formatLocalDate } from '@inkgrove/domain';

import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { getJournalStore } from '@/features/journal/stores/journalStore';
import { getReadingListStore } from '@/features/reading-list/store';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

/** Returns a function that opens the share sheet with the list and journal as CSV files. */
export function useExportLibrary(): () => void {
  const session = useSession();
  const { files } = useServices();

  async function shareFiles(texts: string[]): Promise<void> {
    const baseName = `inkgrove-library-${formatLocalDate(session.clock.getTime())}`;
    if (texts.length > 1) {
      showToast({
        message: `Your library fills ${texts.length} files.`,
        detail: 'Save each one, and import them in any order.',
      });
    }
    for (const [index, text] of texts.entries()) {
      const suffix = texts.length > 1 ? `-${index + 1}-of-${texts.length}` : '';
      await files.shareFile({ name: `${baseName}${suffix}.csv`, mimeType: 'text/csv', text });
    }
  }

  return () => {
    const { entries, isComplete } = getReadingListStore(session).getState();
    const marks = getBookMarksStore(session).getState();
    if (!isComplete || !marks.isComplete) {
      showToast({
        message: 'Your list hasn’t finished loading.',
        detail: 'Export it once it has.',
      });
      return;
    }
    if (entries.length === 0) {
      showToast({ message: 'Your list is empty, so there is nothing to export.' });
      return;
    }
    getJournalStore(session)
      .getState()
      .readAllEntries()
      .then((journalEntries) => formatLibraryExport(entries, marks.marksByBookId, journalEntries))
      .then(shareFiles)
      .catch(showErrorToast);
  };
}
