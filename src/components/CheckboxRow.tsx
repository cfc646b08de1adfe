import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { ListRow, type ListRowContentProps } from './ListRow';
import { mergeClassNames } from './mergeClassNames';

interface CheckboxRowProps extends ListRowContentProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View
          className={mergeClassNames(
            'h-6 w-6 items-center justify-center rounded-lg border-2',
            isChecked ? 'border-primary bg-primary' : 'border-text-muted/70',
          )}
        >
          {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
        </View>
      }
    />
  );
}
