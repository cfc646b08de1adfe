import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { UNREAD_LIMIT } from '@/services/push/subscribeToUnreadNotifications';

import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

export function NotificationsButton(): ReactElement {
  const unreadCount = useUnreadNotifications().length;
  const countText = unreadCount < UNREAD_LIMIT ? unreadCount : `${UNREAD_LIMIT} or more`;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${countText} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
