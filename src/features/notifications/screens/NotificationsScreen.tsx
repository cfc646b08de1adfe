import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { NotificationRow } from '../components/NotificationRow';
import { useNotificationPages } from '../hooks/useNotificationPages';

export function NotificationsScreen(): ReactElement {
  const { notificationsEnabled } = useCurrentUser();
  const query = useNotificationPages();
  const isOnline = useIsOnline();
  const now = useNow();

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      {!isOnline && query.items.length > 0 && <OfflineNotice />}
      <PagedList
        query={query}
        gap={8}
        renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
        skeleton={<RowSkeletons leading="icon" className="gap-5 px-3.5 pt-2" />}
        ListHeaderComponent={
          notificationsEnabled ? null : (
            <Notice
              icon={BellOff}
              message="Notifications are off. Changes to your meetups still arrive here."
              action={{ label: 'Open settings', onPress: () => router.navigate('/settings') }}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new yet."
            message="Replies, new followers and changes to your meetups show up here."
            action={{ label: 'Browse rooms', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
