import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { confirmDiscard } from './confirmDiscard';
import { Notice } from './Notice';
import { OfflineNotice } from './OfflineNotice';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Adds a button that closes the sheet. */
  closeLabel?: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  /** Why the last submit failed. */
  errorMessage?: string;
  /** Disables the submit button, and says why in place of `errorMessage`. */
  offlineMessage?: string;
  onSubmit: () => Promise<void> | void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is open while mounted, and asks before it closes on an edited form. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  closeLabel,
  formState: { isDirty, isSubmitting },
  errorMessage,
  offlineMessage,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const isOffline = offlineMessage !== undefined;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={subtitle}
      onClose={() => void requestClose()}
      footer={
        <>
          {errorMessage !== undefined && !isOffline && (
            <Notice tone="danger" message={errorMessage} />
          )}
          {isOffline && <OfflineNotice message={offlineMessage} />}
          <Button
            label={submitLabel}
            disabled={isOffline}
            isLoading={isSubmitting}
            onPress={() => void onSubmit()}
          />
          {closeLabel !== undefined && (
            <Button
              label={closeLabel}
              variant="mutedText"
              size="medium"
              onPress={() => void requestClose()}
            />
          )}
        </>
      }
    >
      {children}
    </Sheet>
  );
}
