import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, className, ...viewProps }: CardProps): ReactElement {
  const cardClassName = mergeClassNames(
    'overflow-hidden rounded-card border border-border bg-surface p-4',
    className,
  );

  if (onPress) {
    return (
      <PressableScale
        pressedScale={0.985}
        className={cardClassName}
        onPress={() => onPress()}
        {...viewProps}
      />
    );
  }
  return <View className={cardClassName} {...viewProps} />;
}
