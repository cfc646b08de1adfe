import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ProgressBar } from '@/components/ProgressBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatCount, formatNumber } from '@/lib/formatNumbers';
import { getErrorReason } from '@/lib/getErrorReason';
import { useIsOnline } from '@/lib/useIsOnline';

import { useLibraryImport } from '../hooks/useLibraryImport';

export function ProgressStep(): ReactElement {
  const { status, importedCount, totalCount, error, resumeImport, dismissImport } =
    useLibraryImport();
  const isOnline = useIsOnline();
  const progressText = `${formatNumber(importedCount)} of ${formatCount(totalCount, 'book')}`;
  const isStoppedBySuspension =
    status === 'failed' && getErrorReason(error) === 'account_suspended';
  const cancelAction = { label: 'Cancel the rest', onPress: dismissImport };

  function openList(): void {
    router.dismissTo('/list');
    dismissImport();
  }

  return (
    <ScrollScreen
      gradient="forest"
      header={<StackHeader title="Import a library" />}
      className="justify-center"
    >
      {status === 'running' && (
        <View className="gap-3 px-4">
          <EmptyState
            title="Shelving your books"
            message="You can leave this screen. If Inkgrove closes, the import carries on when you open it again."
            className="grow-0 px-0 py-3"
          />
          <ProgressBar
            label="Import progress"
            percent={(importedCount * 100) / Math.max(1, totalCount)}
          />
          <Text variant="caption" color="muted" className="text-center">
            {progressText}
          </Text>
          {!isOnline && <OfflineNotice message="Offline. Import paused." />}
        </View>
      )}
      {isStoppedBySuspension && (
        <>
          <SuspensionNotice activity="import ratings or reviews" />
          <EmptyState
            icon={ShieldAlert}
            tone="star"
            title={`Paused at ${progressText}`}
            message="The rest is saved on this phone, and carries on when you open Inkgrove after your suspension."
            action={{ label: 'Try again', onPress: resumeImport }}
            secondaryAction={cancelAction}
          />
        </>
      )}
      {status === 'failed' && !isStoppedBySuspension && (
        <ErrorState
          title={`Stopped at ${progressText}`}
          message={getErrorMessage(error)}
          onRetry={resumeImport}
          secondaryAction={cancelAction}
        />
      )}
      {status === 'incomplete' && (
        <EmptyState
          icon={CircleAlert}
          tone="star"
          title={
            importedCount === totalCount ? 'Your import didn’t finish' : `${progressText} imported`
          }
          message="The rest couldn’t be read back from this phone’s storage. Import the file again to add them. Nothing is added twice."
          action={{ label: 'Choose the file again', onPress: dismissImport }}
        />
      )}
      {status === 'done' && (
        <EmptyState
          icon={CircleCheck}
          title={
            totalCount === 0
              ? 'Your books are up to date'
              : `${formatCount(totalCount, 'book')} imported`
          }
          message="Your dates, ratings, reviews, tags and notes came along. Anything you had already entered here was kept."
          action={{ label: 'Go to My List', onPress: openList }}
          secondaryAction={{ label: 'Import another file', onPress: dismissImport }}
        />
      )}
    </ScrollScreen>
  );
}
