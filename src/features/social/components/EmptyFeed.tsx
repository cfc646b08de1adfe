import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { SectionHeader } from '@/components/SectionHeader';
import { getErrorMessage } from '@/lib/errorMessages';

import { useReaderSuggestions } from '../hooks/useReaderSuggestions';
import { openSuggestedReaders } from '../navigation';
import { SuggestionCard } from './SuggestionCard';

const SUGGESTION_COUNT = 3;
const BROWSE_ROOMS_ACTION = {
  label: 'Browse rooms',
  onPress: () => router.navigate('/'),
};

export function EmptyFeed(): ReactElement {
  const { items, isLoading, error, refresh } = useReaderSuggestions();
  const hasSuggestions = items.length > 0 || isLoading || error !== null;

  return (
    <View className="grow">
      <EmptyState
        icon={Users}
        title="See what others are reading."
        message="When readers you follow start or finish a book, it shows up here."
        action={hasSuggestions ? undefined : BROWSE_ROOMS_ACTION}
        className={hasSuggestions ? 'grow-0 px-0 pb-5 pt-2' : 'px-0'}
      />
      {hasSuggestions && (
        <SectionHeader title="Readers like you" onActionPress={openSuggestedReaders} />
      )}
      {isLoading && <RowSkeletons leading="avatar" count={3} />}
      <View className="gap-3">
        {items.slice(0, SUGGESTION_COUNT).map((suggestion) => (
          <SuggestionCard key={suggestion.profile.id} suggestion={suggestion} />
        ))}
      </View>
      {error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: refresh }}
        />
      )}
    </View>
  );
}
