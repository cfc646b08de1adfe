import { isSuspended } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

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
  const isUserSuspended = isSuspended(useCurrentUser(), useNow());

  return (
    <>
      {isOffline && (
        <OfflineNotice message="Offline. Reconnect to save this meetup." className="py-0" />
      )}
      {saveError && !isOffline && <Notice tone="danger" message={getErrorMessage(saveError)} />}
      {hasFieldErrors && (
        <Text variant="caption" color="danger" className="text-center">
          Check the marked fields.
        </Text>
      )}
      <Button
        label={submitLabel}
        disabled={isOffline || isUserSuspended}
        isLoading={isSaving}
        onPress={onSubmit}
      />
    </>
  );
}
