import MessagesSquare from 'lucide-react-native/icons/messages-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { getErrorMessage } from '@/lib/errorMessages';
import { useIsOnline } from '@/lib/useIsOnline';

import type { HistoryState } from '../stores/historyStore';
import { MessageSkeletons } from './MessageSkeletons';

export function MessageListPlaceholder({ history }: { history: HistoryState }): ReactElement {
  const isOnline = useIsOnline();
  if (history.source === 'server') {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No messages yet"
        message="Say hello, or share what you think so far."
      />
    );
  }
  if (!isOnline && history.source !== 'unknown') {
    return (
      <EmptyState
        icon={WifiOff}
        tone="star"
        title="You’re offline"
        message="This room’s messages load when you reconnect."
      />
    );
  }
  if (history.error) {
    return (
      <ErrorState message={getErrorMessage(history.error)} onRetry={history.restartListener} />
    );
  }
  return <MessageSkeletons />;
}
