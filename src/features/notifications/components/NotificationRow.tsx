import type { Notification, NotificationType } from '@inkgrove/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Reply from 'lucide-react-native/icons/reply';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import Vote from 'lucide-react-native/icons/vote';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { formatShortAge, formatTimeAgo } from '@/lib/formatDates';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { markNotificationsRead } from '../api';
import { describeNotification } from '../describeNotification';

const ICON_TILES: Record<NotificationType, ComponentProps<typeof IconTile>> = {
  new_follower: { icon: UserRoundPlus, color: 'info' },
  follow_requested: { icon: UserRoundPlus, color: 'info' },
  follow_accepted: { icon: UserRoundCheck, color: 'primary' },
  club_join_requested: { icon: UserRoundPlus, color: 'info' },
  club_join_accepted: { icon: UserRoundCheck, color: 'primary' },
  club_poll_started: { icon: Vote, color: 'primary' },
  club_transferred: { icon: UserRoundCheck, color: 'primary' },
  message_reply: { icon: Reply, color: 'primary' },
  event_updated: { icon: CalendarClock, color: 'warning' },
  event_cancelled: { icon: CalendarX, color: 'danger' },
  event_club_scheduled: { icon: CalendarCheck, color: 'primary' },
  event_next_scheduled: { icon: CalendarClock, color: 'primary' },
  event_waitlist_promoted: { icon: CalendarCheck, color: 'primary' },
  event_attendee_removed: { icon: CalendarX, color: 'warning' },
  event_hidden: { icon: CalendarX, color: 'danger' },
  event_restored: { icon: CalendarCheck, color: 'primary' },
  content_under_review: { icon: EyeOff, color: 'warning' },
  content_hidden: { icon: EyeOff, color: 'danger' },
  content_restored: { icon: ShieldCheck, color: 'primary' },
  account_suspended: { icon: ShieldAlert, color: 'danger' },
  account_restored: { icon: ShieldCheck, color: 'primary' },
};

interface NotificationRowProps {
  notification: Notification;
  now: number;
}

export function NotificationRow({ notification, now }: NotificationRowProps): ReactElement {
  const session = useSession();
  const { title, body, path } = describeNotification(notification);
  const { type, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const isCompact = useIsCompactLayout();
  const ageText = (
    <Text variant="footnote" color={isUnread ? 'primary' : 'muted'}>
      {formatShortAge(createdAt, now)}
    </Text>
  );

  function openNotification(): void {
    if (isUnread) {
      runInBackground('markNotificationsRead', markNotificationsRead(session, [notification.id]));
    }
    router.navigate(path);
  }

  return (
    <Card
      aria-label={`${isUnread ? 'New: ' : ''}${title}, ${body}, ${formatTimeAgo(createdAt, now)}`}
      onPress={openNotification}
      className={mergeClassNames(
        'flex-row gap-3 p-3.5',
        isUnread && 'border-primary/30 bg-primary/10',
      )}
    >
      <IconTile {...ICON_TILES[type]} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {body}
        </Text>
        {isCompact && ageText}
      </View>
      <View className="items-end gap-2 pt-0.5">
        {!isCompact && ageText}
        {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-primary" />}
      </View>
    </Card>
  );
}
