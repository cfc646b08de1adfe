import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsOnline } from '@/lib/useIsOnline';

interface SubmitSectionProps {
  label: string;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  disabled?: boolean;
  onSubmit: () => void;
}

/** The button of an account request, under the reason it failed or cannot run. */
export function SubmitSection({
  label,
  errorMessage,
  isSubmitting,
  disabled = false,
  onSubmit,
}: SubmitSectionProps): ReactElement {
  const isOnline = useIsOnline();
  const hasFailed = errorMessage !== undefined && isOnline;

  return (
    <>
      {hasFailed && <Notice tone="danger" message={errorMessage} />}
      {!isOnline && <OfflineNotice message="Offline. Connect to continue." className="py-0" />}
      <Button
        label={hasFailed ? 'Try again' : label}
        isLoading={isSubmitting}
        disabled={disabled || !isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
