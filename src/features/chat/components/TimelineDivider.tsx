import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function TimelineDivider({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-5 pb-0.5 pt-4">
      <View className="h-px min-w-4 flex-1 bg-border" />
      <Text variant="footnote" weight="semibold" color="muted" className="shrink text-center">
        {label}
      </Text>
      <View className="h-px min-w-4 flex-1 bg-border" />
    </View>
  );
}
