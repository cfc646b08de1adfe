import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/colors';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  surface: { className: 'border border-border-strong bg-surface/90', iconColor: colors.text },
  primary: { className: 'bg-primary', iconColor: colors.onPrimary },
  plain: { className: '', iconColor: colors.text },
  muted: { className: '', iconColor: colors.textMuted },
} as const;

const SIZES = {
  large: { className: 'h-14 w-14', iconSize: 24, hitSlop: 0 },
  medium: { className: 'h-[46px] w-[46px]', iconSize: 22, hitSlop: 0 },
  small: { className: 'h-9 w-9', iconSize: 18, hitSlop: 4 },
} as const;

const MAX_BADGE_COUNT = 9;

interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  badgeCount?: number;
  isLoading?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  size = 'medium',
  badgeCount = 0,
  isLoading = false,
  disabled,
  className,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { iconColor } = VARIANTS[variant];

  return (
    <PressableScale
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        SIZES[size].className,
        VARIANTS[variant].className,
        disabled && 'opacity-40',
        className,
      )}
      hitSlop={SIZES[size].hitSlop}
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled === true || isLoading}
      onPress={() => onPress()}
      {...pressableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size="small" color={iconColor} />
      ) : (
        <Icon size={SIZES[size].iconSize} color={iconColor} />
      )}
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-primary px-1">
          <Text
            allowFontScaling={false}
            color="onPrimary"
            weight="extrabold"
            className="text-[11px] leading-[14px]"
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}
