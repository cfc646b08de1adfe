import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { colors } from '@/theme/colors';

/** Drawn in the top right corner of a row or cover. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'absolute right-2.5 top-2.5 h-7 w-7 items-center justify-center rounded-full border-2',
        isSelected ? 'border-primary bg-primary' : 'border-text-muted bg-background/70',
      )}
    >
      {isSelected && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}
