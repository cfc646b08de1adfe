import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { mergeClassNames } from './mergeClassNames';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onActionPress?: () => void;
  className?: string;
}

export function SectionHeader({
  title,
  actionLabel = 'See all',
  onActionPress,
  className,
}: SectionHeaderProps): ReactElement {
  return (
    <View className={mergeClassNames('min-h-11 flex-row items-center gap-3', className)}>
      <Text role="heading" variant="section" className="flex-1 py-1.5">
        {title}
      </Text>
      {onActionPress && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          variant="mutedText"
          size="small"
          className="-mr-3"
          onPress={onActionPress}
        />
      )}
    </View>
  );
}
