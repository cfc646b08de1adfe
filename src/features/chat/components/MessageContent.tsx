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
  pending: { label: 'Pending', icon: Clock },
  sent: { label: 'Sent', icon: Check },
  failed: { label: 'Not sent', icon: CircleAlert },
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
  const mutedColor = isOwn ? 'ownMessageMuted' : 'muted';
  const hasProgress = message.progressPercent !== null && !isCovered && !isRemoved;
  const details = `${formatTime(message.sentAt)}${hasProgress ? ` · at ${message.progressPercent}%` : ''}`;

  return (
    <View
      accessible
      role="button"
      aria-label={
        isOwn
          ? `You: ${text}, ${details}, ${delivery.label}`
          : `${message.authorHandle}: ${text}, ${details}`
      }
      accessibilityHint={isCovered ? 'Reveals a possible spoiler' : undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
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
        <Text variant={isRemoved ? 'caption' : 'body'} color={isRemoved ? mutedColor : 'default'}>
          {text}
        </Text>
      )}
      <View className="flex-row items-center justify-end gap-1">
        <Text color={mutedColor} className="shrink text-[11px] leading-[16px]">
          {state === 'sent' ? details : delivery.label}
        </Text>
        {isOwn && <delivery.icon size={13} color={TEXT_COLORS[mutedColor].value} />}
      </View>
    </View>
  );
}
