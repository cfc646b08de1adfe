import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface TimelineDividerProps {
  label: string;
  isEmphasized?: boolean;
}

export function TimelineDivider({ label, isEmphasized }: TimelineDividerProps): ReactElement {
  const line = (
    <View className={`h-px min-w-4 flex-1 ${isEmphasized ? 'bg-primary/40' : 'bg-border'}`} />
  );
  return (
    <View className="flex-row items-center gap-3 px-5 pb-0.5 pt-4">
      {line}
      <Text
        role={isEmphasized ? 'heading' : undefined}
        variant={isEmphasized ? 'overline' : 'footnote'}
        weight={isEmphasized ? 'bold' : 'semibold'}
        color={isEmphasized ? 'primary' : 'muted'}
        className="shrink text-center"
      >
        {label}
      </Text>
      {line}
    </View>
  );
}
