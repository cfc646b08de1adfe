import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowContentProps } from './ListRow';
import { mergeClassNames } from './mergeClassNames';

interface RadioRowProps extends ListRowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      trailing={
        <View
          className={mergeClassNames(
            'h-6 w-6 items-center justify-center rounded-full border-2',
            isSelected ? 'border-primary' : 'border-text-muted/70',
          )}
        >
          {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
        </View>
      }
    />
  );
}
