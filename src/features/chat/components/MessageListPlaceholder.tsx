import MessagesSquare from 'lucide-react-native/icons/messages-square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { getErrorMessage } from '@/lib/errorMessages';
import { useIsOnline } from '@/lib/useIsOnline';

import type { TimelineState } from '../stores/createTimelineStore';
import { MessageSkeletons } from './MessageSkeletons';

export function MessageListPlaceholder({ timeline }: { timeline: TimelineState }): ReactElement {
  const isOnline = useIsOnline();
  if (timeline.pages !== null) {
    return (
      <EmptyState
        icon={MessagesSquare}
        title="No messages yet"
        message="Say hello, or share what you think so far."
      />
    );
  }
  if (!isOnline && timeline.readAt !== null) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="star"
        title="You’re offline"
        message="This room’s messages load when you reconnect."
      />
    );
  }
  if (timeline.error) {
    return (
      <ErrorState message={getErrorMessage(timeline.error)} onRetry={timeline.showFirstUnread} />
    );
  }
  return <MessageSkeletons />;
}
