import { isMessageRemoved, MAX_MESSAGES_PER_MINUTE } from '@inkgrove/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { TEXT_COLORS } from '@/components/textColors';
import { formatTime } from '@/lib/formatDates';

import { useTimelineContext } from '../hooks/useTimelineContext';
import type { MessageRowData } from '../timeline/buildTimelineRows';
import { describePosition, getMessageText } from '../timeline/getMessageText';
import { SpoilerCover } from './SpoilerCover';

const DELIVERY_APPEARANCES = {
  pending: { label: 'Pending', icon: Clock, color: 'ownMessageMuted' },
  rateLimited: {
    label: `Waiting: ${MAX_MESSAGES_PER_MINUTE} messages a minute at most`,
    icon: Clock,
    color: 'ownMessageMuted',
  },
  sent: { label: 'Sent', icon: Check, color: 'ownMessageMuted' },
  failed: { label: 'Not sent', icon: CircleAlert, color: 'danger' },
} as const;

const FOLDED_LINE_COUNT = 8;
const MAX_UNFOLDED_LINE_COUNT = 12;
const MAX_UNFOLDED_LENGTH = 500;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Message actions' },
];

interface MessageContentProps extends Pick<MessageRowData, 'message' | 'state' | 'isCovered'> {
  isOwn: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

/** A message's text, time and delivery state, as one screen reader element. */
export function MessageContent({
  message,
  state,
  isCovered,
  isOwn,
  onPress,
  onLongPress,
}: MessageContentProps): ReactElement {
  const { club } = useTimelineContext();
  const text = getMessageText(message, isCovered, club);
  const isRemoved = isMessageRemoved(message);
  const delivery = DELIVERY_APPEARANCES[state];
  const showsDelivery = isOwn && !isRemoved;
  const detailColor = showsDelivery ? delivery.color : 'muted';
  const position = isCovered || isRemoved ? null : describePosition(message, club);
  const details = `${formatTime(message.sentAt)}${position === null ? '' : ` · ${position}`}`;
  const [isExpanded, setIsExpanded] = useState(false);
  const isFolded =
    !isExpanded &&
    (text.length > MAX_UNFOLDED_LENGTH || text.split('\n').length > MAX_UNFOLDED_LINE_COUNT);
  const label = `${isOwn ? 'You' : message.authorHandle}: ${text}, ${details}`;

  return (
    <>
      <View
        accessible
        role={isRemoved ? 'note' : 'button'}
        aria-label={showsDelivery ? `${label}, ${delivery.label}` : label}
        accessibilityHint={isCovered ? 'Reveals a possible spoiler' : undefined}
        accessibilityActions={isRemoved ? undefined : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? onPress() : onLongPress()
        }
        className="gap-0.5"
      >
        {isCovered ? (
          <SpoilerCover
            title={text}
            detail={
              message.isSpoiler ? 'Tap to read it.' : 'Opens when you get there.\nTap to peek.'
            }
            className="my-0.5"
          />
        ) : (
          <Text
            variant={isRemoved ? 'caption' : 'body'}
            color={isRemoved ? 'muted' : 'default'}
            numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
          >
            {text}
          </Text>
        )}
        <View className="flex-row items-center justify-end gap-1">
          <Text color={detailColor} className="shrink text-[11px] leading-[16px]">
            {state === 'sent' ? details : delivery.label}
          </Text>
          {showsDelivery && <delivery.icon size={13} color={TEXT_COLORS[detailColor].value} />}
        </View>
      </View>
      {isFolded && (
        <PressableScale
          aria-label="Show more"
          hitSlop={12}
          className="self-start pb-1 pr-2"
          onPress={() => setIsExpanded(true)}
        >
          <Text variant="caption" weight="bold" color={isOwn ? 'default' : 'primary'}>
            Show more
          </Text>
        </PressableScale>
      )}
    </>
  );
}
