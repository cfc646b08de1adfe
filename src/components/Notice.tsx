import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { TEXT_COLORS } from './textColors';
import { useAnnouncement } from './useAnnouncement';
import { useFontScale } from './useFontScale';

const TONES = {
  info: { className: 'border-border bg-text/5', color: 'secondary', icon: Info },
  success: { className: 'border-primary/30 bg-primary/10', color: 'primary', icon: CircleCheck },
  warning: { className: 'border-warning/30 bg-warning/10', color: 'warning', icon: TriangleAlert },
  danger: { className: 'border-danger/30 bg-danger/10', color: 'danger', icon: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  action?: ButtonAction;
  className?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  className,
}: NoticeProps): ReactElement {
  const { color } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  const fontScale = useFontScale();
  const isError = tone === 'danger';

  // iOS has no live regions, so an error is announced explicitly.
  useAnnouncement(isError ? message : null);

  return (
    <View
      aria-live={isError ? undefined : 'polite'}
      className={mergeClassNames(
        'flex-row gap-2.5 rounded-field border p-3',
        TONES[tone].className,
        className,
      )}
    >
      <Icon size={20 * fontScale} color={TEXT_COLORS[color].value} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        <Text
          role={isError ? 'alert' : undefined}
          color={color}
          className="text-[14px] leading-[20px]"
        >
          {message}
        </Text>
        {action && (
          <Button variant="secondary" size="small" className="mt-2 self-start" {...action} />
        )}
      </View>
    </View>
  );
}
