import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pointerEventStyles } from './pointerEventStyles';
import { TabBarButton, type TabBarItem } from './TabBarButton';

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: string;
  onSelect: (key: Key) => void;
}

const MIN_BOTTOM_PADDING = 8;

/**
 * The container overlaps the screen by a transparent strip that holds the raised centre tab,
 * because Android delivers no touch outside a parent's bounds.
 */
export function TabBar<Key extends string>({
  items,
  activeKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const centerIndex = Math.floor(items.length / 2);

  return (
    <View
      role="tablist"
      className="-mt-5 flex-row items-end"
      style={[pointerEventStyles.boxNone, { paddingBottom: Math.max(bottom, MIN_BOTTOM_PADDING) }]}
    >
      <View className="absolute inset-x-0 bottom-0 top-5 border-t border-border bg-background" />
      {items.map((item, index) => (
        <TabBarButton
          key={item.key}
          item={item}
          isActive={item.key === activeKey}
          isRaised={index === centerIndex}
          onPress={() => onSelect(item.key)}
        />
      ))}
    </View>
  );
}
