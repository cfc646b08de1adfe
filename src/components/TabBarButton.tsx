import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';
import { shadows } from '@/theme/layout';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
}

interface TabBarButtonProps {
  item: TabBarItem;
  isActive: boolean;
  isRaised: boolean;
  onPress: () => void;
}

export function TabBarButton({
  item: { label, icon: Icon },
  isActive,
  isRaised,
  onPress,
}: TabBarButtonProps): ReactElement {
  return (
    <PressableScale
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      haptic="selection"
      pressedScale={0.94}
      onPress={onPress}
      className="flex-1 items-center gap-1"
    >
      {isRaised ? (
        <View
          className="rounded-full bg-background p-[5px]"
          style={{ boxShadow: shadows.primaryGlow }}
        >
          <View
            className={mergeClassNames(
              'h-[54px] w-[54px] items-center justify-center rounded-full',
              isActive ? 'bg-primary' : 'bg-surface-raised',
            )}
          >
            <Icon size={26} color={isActive ? colors.onPrimary : colors.text} />
          </View>
        </View>
      ) : (
        <View
          className={mergeClassNames(
            'h-[34px] w-[58px] items-center justify-center overflow-hidden rounded-full',
            isActive && 'bg-primary/15',
          )}
        >
          <Icon
            size={23}
            strokeWidth={isActive ? 2.4 : 2}
            color={isActive ? colors.primary : colors.textMuted}
          />
        </View>
      )}
      <Text
        weight="semibold"
        color={isActive ? 'primary' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="text-[11px] leading-[14px]"
      >
        {label}
      </Text>
    </PressableScale>
  );
}
