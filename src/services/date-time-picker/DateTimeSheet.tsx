import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import type { DateTimePickerProps } from './DateTimePickerProps';

interface DateTimeSheetProps extends Pick<DateTimePickerProps, 'title' | 'onConfirm' | 'onCancel'> {
  /** Null while the input holds no valid date. */
  selectedDate: Date | null;
  children: ReactNode;
}

export function DateTimeSheet({
  title,
  selectedDate,
  onConfirm,
  onCancel,
  children,
}: DateTimeSheetProps): ReactElement {
  function confirmSelection(): void {
    if (selectedDate) {
      onConfirm(selectedDate);
    }
  }

  return (
    <Sheet
      isOpen
      isContentDraggable={false}
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" disabled={selectedDate === null} onPress={confirmSelection} />}
    >
      {children}
    </Sheet>
  );
}
