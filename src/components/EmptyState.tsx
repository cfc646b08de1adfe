import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { CoverFan } from './CoverFan';
import type { IconComponent } from './IconComponent';
import { IconIllustration, type IllustrationTone } from './IconIllustration';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';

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
  return (
    <View className={mergeClassNames('grow items-center justify-center px-4 py-8', className)}>
      {icon ? <IconIllustration icon={icon} tone={tone} /> : <CoverFan />}
      <Text role="heading" variant="heading" className="mt-6 max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="mt-2 w-full max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {(action ?? secondaryAction) && (
        <View className="mt-6 w-full max-w-[264px] gap-2.5">
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}
