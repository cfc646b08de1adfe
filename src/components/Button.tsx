import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';
import { TEXT_COLORS } from './textColors';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border-strong bg-surface-raised', color: 'default' },
  outline: { className: 'border border-border-strong', color: 'secondary' },
  white: { className: 'bg-text', color: 'onPrimary' },
  danger: { className: 'border border-danger/30 bg-danger/10', color: 'danger' },
  text: { className: 'px-3', color: 'primary' },
  mutedText: { className: 'px-3', color: 'muted' },
  dangerText: { className: 'px-3', color: 'danger' },
} as const;

const SIZES = {
  large: {
    className: 'min-h-[54px] gap-2 px-6',
    label: 'text-[16px] leading-[22px]',
    iconSize: 20,
    hitSlop: 0,
  },
  medium: {
    className: 'min-h-[46px] gap-2 px-4',
    label: 'text-[14px] leading-[20px]',
    iconSize: 17,
    hitSlop: 0,
  },
  small: {
    className: 'min-h-9 gap-1.5 px-3.5',
    label: 'text-[13px] leading-[18px]',
    iconSize: 15,
    hitSlop: 4,
  },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

/** A button described as data, for components that render their own buttons. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isLoading?: boolean;
}

export interface ButtonProps
  extends ButtonAction, Omit<PressableScaleProps, 'children' | 'onPress'> {
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  trailingIcon?: IconComponent;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  trailingIcon: TrailingIcon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const isFilled = variant === 'primary' || variant === 'white';
  const appearance = VARIANTS[disabled && isFilled ? 'secondary' : variant];
  const metrics = SIZES[size];
  const iconColor = TEXT_COLORS[appearance.color].value;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled === true || isLoading}
      hitSlop={metrics.hitSlop}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center rounded-full py-1.5',
        metrics.className,
        appearance.className,
        disabled && 'opacity-50',
        className,
      )}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={iconColor} />}
      {Icon && !isLoading && <Icon size={metrics.iconSize} color={iconColor} />}
      <Text
        weight="bold"
        color={appearance.color}
        className={`shrink text-center ${metrics.label}`}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={metrics.iconSize} color={iconColor} />}
    </PressableScale>
  );
}
