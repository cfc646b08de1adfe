import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[78px] flex-row items-center gap-2 px-5 pb-3.5 pt-3">
      <View className="flex-1">
        {overline ? (
          <Text variant="overline" color="muted">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
