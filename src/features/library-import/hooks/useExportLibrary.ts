import { formatLibraryExport, formatLocalDate } from '@inkgrove/domain';

import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { getReadingListStore } from '@/features/reading-list/store';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

/** Returns a function that opens the share sheet with the list as a CSV file. */
export function useExportLibrary(): () => void {
  const session = useSession();
  const { files } = useServices();

  return () => {
    const { entries, isComplete } = getReadingListStore(session).getState();
    if (!isComplete) {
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
    const name = `inkgrove-library-${formatLocalDate(session.clock.getTime())}.csv`;
    formatLibraryExport(entries)
      .then((text) => files.shareFile({ name, mimeType: 'text/csv', text }))
      .catch(showErrorToast);
  };
}
