import type { ReactElement } from 'react';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';
import { TEXT_COLORS } from './textColors';

interface ChipProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: IconComponent;
  /** When defined, the chip is one of a set of choices and has the role `radio`. */
  isSelected?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  isSelected,
  className,
  ...pressableProps
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'secondary';

  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      hitSlop={4}
      className={mergeClassNames(
        'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
        isSelected ? 'border-primary bg-primary' : 'border-border-strong bg-surface',
        pressableProps.disabled && 'opacity-50',
        className,
      )}
      {...pressableProps}
    >
      {Icon && <Icon size={14} color={TEXT_COLORS[color].value} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </PressableScale>
  );
}
