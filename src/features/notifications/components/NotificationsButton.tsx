import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

export function NotificationsButton(): ReactElement {
  const unreadCount = useUnreadNotifications().length;

  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
