import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { Notice } from '@/components/Notice';
import { showErrorToast } from '@/components/showErrorToast';
import { WaitingChangesNotice } from '@/components/WaitingChangesNotice';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

export function JournalSyncNotice(): ReactElement {
  const { outbox } = useSession();
  const failedOperations = useStore(
    outbox.store,
    useShallow(({ operations }) =>
      operations.filter(({ kind, failureReason }) => kind === 'journal_change' && failureReason),
    ),
  );

  function retryOperations(): void {
    Promise.all(failedOperations.map(outbox.retryFailedOperation)).catch(showErrorToast);
  }

  async function discardOperations(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Discard ${formatCount(failedOperations.length, 'change')}?`,
      message: 'What you wrote exists only on this device, so this can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(failedOperations.map(outbox.discardFailedOperation));
    }
  }

  return failedOperations.length === 0 ? (
    <WaitingChangesNotice
      kinds={['journal_change']}
      offlineMessage="Offline. Your journal syncs later."
      className="pt-0"
    />
  ) : (
    <View className="mx-5 mb-3">
      <Notice
        tone="warning"
        message={`${formatCount(failedOperations.length, 'change')} couldn’t be synced. Nothing is lost on this device.`}
        action={{ label: 'Try again', onPress: retryOperations }}
      />
      <Button
        label="Discard unsynced changes"
        variant="dangerText"
        size="small"
        className="self-end"
        onPress={() => void discardOperations().catch(showErrorToast)}
      />
    </View>
  );
}
