import { isMessageRemoved } from '@inkgrove/domain';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TEXT_COLORS } from '@/components/textColors';
import { formatTime } from '@/lib/formatDates';

import type { MessageRowData } from '../timeline/buildTimelineRows';
import { getMessageText } from '../timeline/getMessageText';
import { SpoilerCover } from './SpoilerCover';

const DELIVERY_APPEARANCES = {
  pending: { label: 'Pending', icon: Clock, color: 'ownMessageMuted' },
  sent: { label: 'Sent', icon: Check, color: 'ownMessageMuted' },
  failed: { label: 'Not sent', icon: CircleAlert, color: 'danger' },
} as const;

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
  const text = getMessageText(message, isCovered);
  const isRemoved = isMessageRemoved(message);
  const delivery = DELIVERY_APPEARANCES[state];
  const showsDelivery = isOwn && !isRemoved;
  const detailColor = showsDelivery ? delivery.color : 'muted';
  const hasProgress = message.progressPercent !== null && !isCovered && !isRemoved;
  const details = `${formatTime(message.sentAt)}${hasProgress ? ` · at ${message.progressPercent}%` : ''}`;
  const label = `${isOwn ? 'You' : message.authorHandle}: ${text}, ${details}`;

  return (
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
          detail={'Opens when you get there.\nTap to peek.'}
          className="my-0.5"
        />
      ) : (
        <Text variant={isRemoved ? 'caption' : 'body'} color={isRemoved ? 'muted' : 'default'}>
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
  );
}
