import { formatLocalDate } from '@inkgrove/domain';
import { endOfDay } from 'date-fns/endOfDay';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useState } from 'react';

import { Sheet } from '@/components/Sheet';
import { SheetAction } from '@/components/SheetAction';
import { useNow } from '@/lib/useNow';
import { useServices } from '@/services/useServices';

interface FinishDateSheetProps {
  /** Receives a local date as YYYY-MM-DD, or null when the reader does not remember it. */
  onSelect: (finishedAt: string | null) => void;
  onClose: () => void;
}

export function FinishDateSheet({ onSelect, onClose }: FinishDateSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: Date | number | null): void {
    onClose();
    onSelect(date === null ? null : formatLocalDate(date));
  }

  return (
    <Sheet isOpen title="When did you finish it?" onClose={onClose}>
      <SheetAction icon={CalendarCheck} title="Today" onPress={() => selectDate(now)} />
      <SheetAction icon={Calendar} title="Choose a date" onPress={() => setIsPickerOpen(true)} />
      <SheetAction
        icon={CircleQuestionMark}
        title="I don’t remember"
        subtitle="Listed under Read, but counted in no year"
        onPress={() => selectDate(null)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Finished"
          value={new Date(now)}
          maximumDate={endOfDay(now)}
          onConfirm={selectDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
