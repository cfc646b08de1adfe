import { isAuthorBlocked, type Message } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import type { LiveData } from '@/lib/firebase/useLiveData';

import { useQuotedMessage } from '../hooks/useQuotedMessage';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { getMessageText } from '../timeline/getMessageText';
import { isMessageCovered } from '../timeline/messageVisibility';

interface MessageQuoteProps {
  roomId: string;
  messageId: string;
  /** Undefined when the message is outside the loaded pages. */
  loadedMessage: Message | undefined;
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
  isInOwnBubble = false,
  className,
}: MessageQuoteProps): ReactElement {
  const { visibility, club, showMessage } = useTimelineContext();
  const quote = useQuotedMessage(roomId, messageId, loadedMessage);
  const message =
    quote.data && !isAuthorBlocked(quote.data, visibility.blockedUserIds) ? quote.data : null;
  const title = message?.authorHandle ?? 'Earlier message';
  const text = message
    ? getMessageText(message, isMessageCovered(message, visibility), club)
    : describeMissingQuote(quote);

  return (
    <PressableScale
      aria-label={`Reply to ${title}: ${text}`}
      accessibilityHint="Goes to that message"
      disabled={message === null}
      hitSlop={2}
      className={mergeClassNames(
        'rounded-lg border-l-[3px] bg-scrim/25 px-2 py-1.5',
        isInOwnBubble ? 'border-own-message-muted' : 'border-primary-text',
        className,
      )}
      onPress={() => showMessage(messageId)}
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
    </PressableScale>
  );
}
