import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowContentProps } from './ListRow';
import { mergeClassNames } from './mergeClassNames';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it is one large target and one screen reader stop. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          className={mergeClassNames(
            'h-7 w-12 items-start rounded-full p-0.5',
            value ? 'bg-primary' : 'bg-surface-selected',
          )}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-6 w-6 rounded-full bg-text" />
          </Animated.View>
        </View>
      }
    />
  );
}
