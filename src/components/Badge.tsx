import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { TEXT_COLORS } from './textColors';

const TONES = {
  primary: { className: 'bg-primary/15', color: 'primary' },
  warning: { className: 'bg-warning/15', color: 'warning' },
  danger: { className: 'bg-danger/15', color: 'danger' },
  info: { className: 'bg-info/15', color: 'info' },
  neutral: { className: 'bg-text/10', color: 'secondary' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconComponent;
  className?: string;
}

export function Badge({
  label,
  tone = 'primary',
  icon: Icon,
  className,
}: BadgeProps): ReactElement {
  const { color } = TONES[tone];

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        TONES[tone].className,
        className,
      )}
    >
      {Icon && <Icon size={13} color={TEXT_COLORS[color].value} />}
      <Text variant="footnote" weight="bold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
