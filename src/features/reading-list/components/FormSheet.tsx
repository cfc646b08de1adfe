import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { confirmDiscard } from '@/components/confirmDiscard';
import { Sheet } from '@/components/Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Adds a button that closes the sheet. */
  closeLabel?: string;
  formState: { isDirty: boolean; isSubmitting: boolean };
  onSubmit: () => Promise<void>;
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
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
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
          <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void onSubmit()} />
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
