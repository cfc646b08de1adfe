import { isEntryShared } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';

import { confirmAction } from '@/components/dialogs';
import { runSystemAction } from '@/components/runSystemAction';
import { showToast } from '@/components/toasts';
import { getReadingListStore } from '@/features/reading-list/store';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { formatListShareText } from '../formatListShareText';

function confirmSharingPrivateList(): Promise<boolean> {
  return confirmAction({
    icon: Lock,
    title: 'Your list is private',
    message: 'The message names your latest books. Your list on Inkgrove stays private.',
    confirmLabel: 'Share',
  });
}

/** Returns a function that opens the system share sheet with the user's list as text. */
export function useShareList(): () => void {
  const session = useSession();
  const { files, config } = useServices();

  async function shareList(): Promise<void> {
    const user = session.userStore.getState();
    const { entries, isLoaded } = getReadingListStore(session).getState();
    const sharedEntries = entries.filter(isEntryShared);
    if (sharedEntries.length === 0) {
      showToast({
        message: isLoaded ? 'Add a book to share your list.' : 'Your list is still loading.',
      });
    } else if (user.listVisibility !== 'private' || (await confirmSharingPrivateList())) {
      await files.shareText(formatListShareText(user, sharedEntries, config.webUrl));
    }
  }

  return () => runSystemAction(shareList(), 'Your list couldn’t be shared.');
}
