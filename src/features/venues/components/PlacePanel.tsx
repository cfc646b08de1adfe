import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBottomInset } from '@/components/useBottomInset';

interface PlacePanelProps {
  footer: ReactNode;
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Looks like a sheet, but leaves the map above it usable. */
export function PlacePanel({ footer, children, onHeightChange }: PlacePanelProps): ReactElement {
  return (
    <View
      className="-mx-px mt-auto shrink rounded-t-sheet border border-b-0 border-border-strong bg-surface pt-4"
      style={{ paddingBottom: useBottomInset() }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <ScrollView
        className="shrink grow-0"
        contentContainerClassName="px-5"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <View className="px-5 pb-4 pt-2">{footer}</View>
    </View>
  );
}
