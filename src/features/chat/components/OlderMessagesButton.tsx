import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/lib/useIsOnline';

import type { HistoryState } from '../stores/historyStore';

export function OlderMessagesButton({ history }: { history: HistoryState }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="min-h-14 items-center justify-center px-5 pt-2">
      {isOnline ? (
        <Button
          label="Show earlier messages"
          variant="outline"
          size="small"
          isLoading={history.isLoadingOlder || history.source !== 'server'}
          onPress={history.loadOlderPage}
        />
      ) : (
        <Text variant="footnote" color="muted" className="text-center">
          Earlier messages load when you reconnect.
        </Text>
      )}
    </View>
  );
}
