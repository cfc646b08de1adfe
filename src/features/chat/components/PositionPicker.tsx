import { END_PERCENT, isQuarterPercent } from '@inkgrove/domain';
import { type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';

interface PositionPickerProps {
  /** Ascending. */
  percents: number[];
  /** Null until the user has chosen a position or said where they are. */
  selectedPercent: number | null;
  authorPercent: number | null;
  onSelect: (percent: number) => void;
}

function describeChoice(percent: number, authorPercent: number | null): string {
  if (percent === 0) {
    return 'Start';
  }
  if (percent === END_PERCENT) {
    return 'The end';
  }
  return percent === authorPercent && !isQuarterPercent(percent) ? `My ${percent}%` : `${percent}%`;
}

/** Chooses from where in the book the next message is safe to read. */
export function PositionPicker({
  percents,
  selectedPercent,
  authorPercent,
  onSelect,
}: PositionPickerProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View
      role="radiogroup"
      aria-label="Safe from"
      className="-my-1 -mr-4 flex-row items-center gap-2"
    >
      <Text variant="caption" color="muted">
        Safe from
      </Text>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-1.5 py-1 pr-4"
        // The default choice is the last one.
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {percents.map((percent) => (
          <Chip
            key={percent}
            label={describeChoice(percent, authorPercent)}
            isSelected={percent === selectedPercent}
            className="px-2.5"
            onPress={() => onSelect(percent)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
