import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { FollowOfflineNotice } from '../components/FollowOfflineNotice';
import { ReaderList } from '../components/ReaderList';
import { useSuggestedProfiles } from '../hooks/useSuggestedProfiles';

export function SuggestedReadersScreen(): ReactElement {
  const query = useSuggestedProfiles();

  return (
    <Screen header={<StackHeader title="Readers to follow" />}>
      <FollowOfflineNotice />
      <ReaderList
        query={query}
        emptyState={
          <EmptyState
            icon={Users}
            title="No public lists yet."
            message="Readers who make their list public show up here."
            action={{ label: 'Browse rooms', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
