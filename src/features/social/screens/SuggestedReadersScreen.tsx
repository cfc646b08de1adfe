import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { CardSkeletons } from '@/components/CardSkeletons';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

import { FollowOfflineNotice } from '../components/FollowOfflineNotice';
import { SuggestionCard } from '../components/SuggestionCard';
import { useReaderSuggestions } from '../hooks/useReaderSuggestions';

export function SuggestedReadersScreen(): ReactElement {
  const query = useReaderSuggestions();

  return (
    <Screen gradient="indigo" header={<StackHeader title="Readers like you" />}>
      <FollowOfflineNotice />
      <PagedList
        query={query}
        gap={12}
        keyExtractor={({ profile }) => profile.id}
        renderItem={({ item }) => <SuggestionCard suggestion={item} />}
        skeleton={<CardSkeletons />}
        emptyState={
          <EmptyState
            icon={Users}
            title="Nobody to suggest yet."
            message="Readers with a public list show up here when they share your books or rooms."
            action={{ label: 'Browse rooms', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
