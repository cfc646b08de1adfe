import type { Message } from '@inkgrove/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { mergeClassNames } from '@/components/mergeClassNames';
import { colors } from '@/theme/colors';

import { useTimelineContext } from '../hooks/useTimelineContext';
import { acceptsResponses, type MessageRowData } from '../timeline/buildTimelineRows';
import { AuthorButton } from './AuthorButton';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { ReactionChips } from './ReactionChips';
import { SwipeToReply } from './SwipeToReply';

function AuthorAvatar({ message }: { message: Message }): ReactElement {
  return (
    <AuthorButton
      message={message}
      aria-hidden
      tabIndex={-1}
      hitSlop={6}
      className="h-8 w-8 items-center justify-center rounded-full bg-surface-raised"
    >
      {message.authorId === null ? (
        <UserRound size={16} color={colors.textMuted} />
      ) : (
        <Avatar userId={message.authorId} handle={message.authorHandle} size={32} />
      )}
    </AuthorButton>
  );
}

/** Its props are primitives and unchanged message objects, so only a changed row renders again. */
export const MessageRow = memo(function MessageRow(row: MessageRowData): ReactElement {
  const { message, failureReason, isFirstInGroup } = row;
  const { visibility, canPost, startReply } = useTimelineContext();
  const isOwn = message.authorId === visibility.viewerId;

  return (
    <SwipeToReply isEnabled={canPost && acceptsResponses(row)} onReply={() => startReply(message)}>
      <View
        className={mergeClassNames(
          'flex-row gap-2',
          isOwn ? 'pl-16 pr-3.5' : 'pl-3.5 pr-7',
          isFirstInGroup ? 'pt-3' : 'pt-1',
        )}
      >
        {!isOwn && (
          <View className="w-8">{isFirstInGroup && <AuthorAvatar message={message} />}</View>
        )}
        <View className={mergeClassNames('flex-1', isOwn ? 'items-end' : 'items-start')}>
          <MessageBubble row={row} isOwn={isOwn} />
          {acceptsResponses(row) && <ReactionChips message={message} />}
          {failureReason !== null && (
            <FailedMessageActions messageId={message.id} reason={failureReason} />
          )}
        </View>
      </View>
    </SwipeToReply>
  );
});
