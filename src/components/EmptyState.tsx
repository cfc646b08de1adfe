import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { CoverFan } from './CoverFan';
import type { IconComponent } from './IconComponent';
import { IconIllustration, type IllustrationTone } from './IconIllustration';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';
import { useFontScale } from './useFontScale';
import { useIsCompactHeight } from './useIsCompactHeight';

const COMPACT_COVER_FAN_WIDTH = 170;
const MAX_BUTTON_WIDTH = 264;

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Without an icon, the illustration is a fan of covers. */
  icon?: IconComponent;
  tone?: IllustrationTone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  className?: string;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  secondaryAction,
  className,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const fontScale = useFontScale();

  return (
    <View
      className={mergeClassNames(
        'grow items-center justify-center px-4',
        isCompact ? 'gap-4 py-3' : 'gap-6 py-8',
        className,
      )}
    >
      {icon ? (
        <IconIllustration icon={icon} tone={tone} />
      ) : (
        <CoverFan width={isCompact ? COMPACT_COVER_FAN_WIDTH : undefined} />
      )}
      <View className="w-full items-center gap-2">
        <Text
          role="heading"
          variant={isCompact ? 'section' : 'heading'}
          className="max-w-full text-center"
        >
          {title}
        </Text>
        {message ? (
          <Text color="muted" className="w-full max-w-[300px] text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View className="w-full gap-2.5" style={{ maxWidth: MAX_BUTTON_WIDTH * fontScale }}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
