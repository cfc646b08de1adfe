import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/useIsOnline';

/** Stands at an end of the list, where scrolling cannot load a page when too few rows are drawn. */
export function LoadMessagesButton(action: ButtonAction): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="min-h-14 items-center justify-center px-5 pt-2">
      {isOnline ? (
        <Button variant="outline" size="small" {...action} />
      ) : (
        <Text variant="footnote" color="muted" className="text-center">
          Earlier messages load when you reconnect.
        </Text>
      )}
    </View>
  );
}
