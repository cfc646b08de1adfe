import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/Text';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { getErrorMessage } from '@/lib/errorMessages';
import { useIsOnline } from '@/lib/useIsOnline';

interface EventFormFooterProps {
  submitLabel: string;
  hasFieldErrors: boolean;
  saveError: Error | null;
  isSaving: boolean;
  onSubmit: () => void;
}

export function EventFormFooter({
  submitLabel,
  hasFieldErrors,
  saveError,
  isSaving,
  onSubmit,
}: EventFormFooterProps): ReactElement {
  const isOffline = !useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;

  return (
    <>
      <SuspensionNotice activity="create or edit meetups" />
      {isOffline && <OfflineNotice message="Offline. Reconnect to save." className="py-0" />}
      {saveError && !isOffline && <Notice tone="danger" message={getErrorMessage(saveError)} />}
      {hasFieldErrors && (
        <Text variant="caption" color="danger" className="text-center">
          Check the marked fields.
        </Text>
      )}
      <Button
        label={submitLabel}
        disabled={isOffline || isSuspended}
        isLoading={isSaving}
        onPress={onSubmit}
      />
    </>
  );
}
