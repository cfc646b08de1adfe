import { isAuthorBlocked, type Message } from '@inkgrove/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { type LiveData, type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToMessage } from '../api/messages';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { getMessageText } from '../timeline/getMessageText';
import { isMessageCovered } from '../timeline/messageVisibility';

interface MessageQuoteProps {
  roomId: string;
  messageId: string;
  /** Undefined when the message is outside the loaded pages. */
  loadedMessage: Message | undefined;
  /** When false, a message outside the loaded pages is fetched on a tap. */
  shouldFetch: boolean;
  isInOwnBubble?: boolean;
  className?: string;
}

function describeMissingQuote({ isLoading, error }: LiveData<Message | null>): string {
  if (isLoading) {
    return 'Loading…';
  }
  return error ? 'Loads when you reconnect.' : 'This message isn’t available.';
}

/** A reply stores only an id, so a quote always shows the current state of the message. */
export function MessageQuote({
  roomId,
  messageId,
  loadedMessage,
  shouldFetch,
  isInOwnBubble = false,
  className,
}: MessageQuoteProps): ReactElement {
  const session = useSession();
  const { visibility } = useTimelineContext();
  const [isRequested, setIsRequested] = useState(false);
  const subscribe = useCallback<Subscribe<Message | null>>(
    (observer) => subscribeToMessage(session, { roomId, id: messageId }, observer),
    [session, roomId, messageId],
  );
  const isFetchEnabled = shouldFetch || isRequested;
  const liveData = useLiveData(!loadedMessage && isFetchEnabled ? subscribe : null);
  const message = loadedMessage ?? liveData.data;

  function renderFrame(title: string, text: string): ReactElement {
    return (
      <View
        accessible
        aria-label={`Reply to ${title}: ${text}`}
        role="note"
        className={mergeClassNames(
          'rounded-lg border-l-[3px] bg-scrim/25 px-2 py-1.5',
          isInOwnBubble ? 'border-own-message-muted' : 'border-primary-text',
          className,
        )}
      >
        <Text
          variant="footnote"
          weight="bold"
          color={isInOwnBubble ? 'ownMessageMuted' : 'primary'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {text}
        </Text>
      </View>
    );
  }

  if (!loadedMessage && !isFetchEnabled) {
    return (
      <PressableScale aria-label="Load the quoted message" onPress={() => setIsRequested(true)}>
        {renderFrame('Earlier message', 'Tap to load.')}
      </PressableScale>
    );
  }
  if (!message || isAuthorBlocked(message, visibility.blockedUserIds)) {
    return renderFrame('Earlier message', describeMissingQuote(liveData));
  }
  return renderFrame(
    message.authorHandle,
    getMessageText(message, isMessageCovered(message, visibility)),
  );
}
