import {
  type Book,
  calculateProgressPercent,
  END_PERCENT,
  type ProgressUnit,
} from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookClosed from 'lucide-react-native/icons/book';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { SheetAction } from '@/components/SheetAction';
import { TextField } from '@/components/TextField';
import { formatNumber } from '@/lib/formatNumbers';

const UNIT_OPTIONS = [
  { value: 'pages', label: 'Page' },
  { value: 'percent', label: 'Percent' },
] as const;

interface ProgressQuestionSheetProps {
  book: Book;
  /** Skips the first step, when the user has said already that they are reading. */
  isReading?: boolean;
  onAnswer: (percent: number) => void;
  onClose: () => void;
}

function PositionSheet({ book, onAnswer, onClose }: ProgressQuestionSheetProps): ReactElement {
  const [unit, setUnit] = useState<ProgressUnit>(book.totalPages === null ? 'percent' : 'pages');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const maxValue = unit === 'pages' && book.totalPages !== null ? book.totalPages : END_PERCENT;

  function submitPosition(): void {
    if (/^\d+$/.test(text.trim()) && Number(text) <= maxValue) {
      onAnswer(calculateProgressPercent(Number(text), maxValue));
    } else {
      setError(`Enter a whole number from 0 to ${formatNumber(maxValue)}`);
    }
  }

  return (
    <Sheet
      isOpen
      title="How far are you?"
      subtitle={book.title}
      footer={<Button label="Save" onPress={submitPosition} />}
      onClose={onClose}
    >
      {book.totalPages !== null && (
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={setUnit}
          className="mb-4"
        />
      )}
      <TextField
        autoFocus
        label={unit === 'pages' ? `Page, of ${formatNumber(maxValue)}` : 'Percent read'}
        keyboardType="number-pad"
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitPosition}
      />
    </Sheet>
  );
}

/** Asks where the user is in a book that is not on their list. It never changes the list. */
export function ProgressQuestionSheet(props: ProgressQuestionSheetProps): ReactElement {
  const { book, onAnswer, onClose } = props;
  const [isReading, setIsReading] = useState(props.isReading ?? false);
  if (isReading) {
    return <PositionSheet {...props} />;
  }
  return (
    <Sheet
      isOpen
      title={`Where are you in ${book.title}?`}
      subtitle="This keeps spoilers from you, and yours from others. Your list stays as it is."
      onClose={onClose}
    >
      <SheetAction icon={BookClosed} title="Not started" onPress={() => onAnswer(0)} />
      <SheetAction icon={BookOpen} title="Reading" onPress={() => setIsReading(true)} />
      <SheetAction icon={BookCheck} title="Finished" onPress={() => onAnswer(END_PERCENT)} />
    </Sheet>
  );
}
