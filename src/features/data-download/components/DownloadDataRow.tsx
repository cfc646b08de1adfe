import { formatLocalDate } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/showErrorToast';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useServices } from '@/services/useServices';

import { fetchAccountData } from '../api';

/** Returns why the download has to wait, or null when it can start. */
function getDisabledReason(isOnline: boolean, hasPendingOperations: boolean): string | null {
  if (!isOnline) {
    return 'Needs a connection';
  }
  // The server builds the file, so it would lack the changes that are still on the device.
  return hasPendingOperations ? 'Sending your latest changes first…' : null;
}

export function DownloadDataRow(): ReactElement {
  const session = useSession();
  const { files } = useServices();
  const hasPendingOperations = useStore(session.outbox.store, ({ operations }) =>
    operations.some(({ failureReason }) => failureReason === null),
  );
  const disabledReason = getDisabledReason(useIsOnline(), hasPendingOperations);
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const name = `inkgrove-data-${formatLocalDate(session.clock.getTime())}.json`;
      const text = await fetchAccountData(session.firebase);
      await files.shareFile({ name, mimeType: 'application/json', text });
    },
    onError: showErrorToast,
  });

  return (
    <ListRow
      icon={FileDown}
      title="Download my data"
      subtitle={
        isPending
          ? 'Gathering your data…'
          : (disabledReason ?? 'All your account holds, in one file')
      }
      trailing={null}
      disabled={isPending || disabledReason !== null}
      onPress={mutate}
    />
  );
}
