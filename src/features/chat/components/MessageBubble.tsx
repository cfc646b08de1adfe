import { isMessageRemoved } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { LevelBadge } from '@/components/LevelBadge';
import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { triggerHaptic } from '@/components/triggerHaptic';

import { useTimelineContext } from '../hooks/useTimelineContext';
import type { MessageRowData } from '../timeline/buildTimelineRows';
import { AuthorButton } from './AuthorButton';
import { MessageContent } from './MessageContent';
import { MessageQuote } from './MessageQuote';

/** The second tap of a double tap can land on a cover that the first tap brought on screen. */
const DOUBLE_TAP_INTERVAL_MS = 700;

const OWN_BUBBLE_CLASS_NAMES = {
  sent: 'bg-own-message-background',
  pending: 'bg-own-message-background/70',
  rateLimited: 'bg-own-message-background/70',
  failed: 'border border-danger/40 bg-danger/10',
} as const;

export function MessageBubble({
  row,
  isOwn,
}: {
  row: MessageRowData;
  isOwn: boolean;
}): ReactElement {
  const { message, state, isCovered, isFirstInGroup, isHighlighted } = row;
  const { revealMessage, openMessageActions } = useTimelineContext();
  const isRemoved = isMessageRemoved(message);
  const [mountTime] = useState(Date.now);

  function revealCoveredMessage(): void {
    if (Date.now() - mountTime > DOUBLE_TAP_INTERVAL_MS) {
      revealMessage(message);
    }
  }

  function openActions(): void {
    if (!isRemoved) {
      triggerHaptic('medium');
      openMessageActions(message);
    }
  }
  const pressHandlers = {
    onPress: isCovered ? revealCoveredMessage : openActions,
    onLongPress: openActions,
  };

  // The whole bubble takes touches, while a screen reader visits author, quote and content in turn.
  return (
    <PressableScale
      {...pressHandlers}
      accessible={false}
      role="group"
      aria-label={isHighlighted ? 'Highlighted message' : undefined}
      tabIndex={-1}
      haptic="none"
      pressedScale={0.985}
      className={mergeClassNames(
        'max-w-full gap-1 rounded-[18px] px-3 pb-1.5 pt-2',
        isOwn ? OWN_BUBBLE_CLASS_NAMES[state] : 'bg-surface-raised',
        isRemoved && 'border border-border-strong bg-transparent',
        isHighlighted && 'border-2 border-warning',
        isFirstInGroup && (isOwn ? 'rounded-tr' : 'rounded-tl'),
      )}
    >
      {isFirstInGroup && !isOwn && (
        <AuthorButton
          message={message}
          hitSlop={12}
          className="max-w-full flex-row items-center gap-1.5 self-start py-px"
        >
          <Text
            variant="caption"
            weight="bold"
            color={message.authorId === null ? 'muted' : 'default'}
            numberOfLines={1}
            className="shrink"
          >
            {message.authorHandle}
          </Text>
          {message.authorLevel !== null && <LevelBadge level={message.authorLevel} />}
        </AuthorButton>
      )}
      {message.replyToId !== null && !isCovered && !isRemoved && (
        <MessageQuote
          roomId={message.roomId}
          messageId={message.replyToId}
          loadedMessage={row.quotedMessage}
          isInOwnBubble={isOwn}
          className="mt-0.5"
        />
      )}
      <MessageContent
        {...pressHandlers}
        message={message}
        state={state}
        isCovered={isCovered}
        isOwn={isOwn}
      />
    </PressableScale>
  );
}
