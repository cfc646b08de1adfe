import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function AuthHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2 py-2">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="muted">{children}</Text>
    </View>
  );
}
