import type { Book, UncertainMatch } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import { ExpandableGroup } from './ExpandableGroup';

const ANSWERS = [
  { value: 'different', label: 'Different' },
  { value: 'same', label: 'Same book' },
] as const;

interface UncertainMatchGroupProps {
  matches: UncertainMatch[];
  confirmedLineNumbers: ReadonlySet<number>;
  onChange: (confirmedLineNumbers: ReadonlySet<number>) => void;
}

function formatBook({ title, author }: Book): string {
  return `“${title}” by ${author}`;
}

/** An unanswered row stays a book of its own, which loses nothing. */
export function UncertainMatchGroup({
  matches,
  confirmedLineNumbers,
  onChange,
}: UncertainMatchGroupProps): ReactElement {
  function saveAnswer(lineNumber: number, isSameBook: boolean): void {
    const otherLineNumbers = [...confirmedLineNumbers].filter((other) => other !== lineNumber);
    onChange(new Set(isSameBook ? [...otherLineNumbers, lineNumber] : otherLineNumbers));
  }

  return (
    <ExpandableGroup
      title="Is it the same book?"
      items={matches}
      renderItem={({ lineNumber, rowBook, similarBook }) => (
        <View key={lineNumber} className="gap-1 py-3">
          <Text variant="label">{formatBook(rowBook)}</Text>
          <Text variant="caption" color="muted" className="mb-2">
            Line {lineNumber} looks like {formatBook(similarBook)}.
          </Text>
          <SegmentedControl
            label={rowBook.title}
            options={ANSWERS}
            value={confirmedLineNumbers.has(lineNumber) ? 'same' : 'different'}
            onChange={(answer) => saveAnswer(lineNumber, answer === 'same')}
          />
        </View>
      )}
    />
  );
}
