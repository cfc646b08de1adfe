import type { Catalog, SuggestionKind } from '@inkgrove/domain';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { RowSkeletons } from '@/components/RowSkeletons';
import { SectionHeader } from '@/components/SectionHeader';
import { IncompleteListState } from '@/features/reading-list/components/IncompleteListState';
import { useReadingList } from '@/features/reading-list/hooks/useReadingList';

import { useBookSuggestions } from '../hooks/useBookSuggestions';
import { SuggestionRow } from './SuggestionRow';

const SECTION_TITLES: Record<SuggestionKind, string> = {
  series: 'Next in your series',
  followed: 'Loved by readers you follow',
  author: 'More by authors you like',
  genre: 'Popular in your genres',
  popular: 'A good place to start',
};

export function SuggestionList({ catalog }: { catalog: Catalog }): ReactElement {
  const isListComplete = useReadingList((state) => state.isComplete);
  const { suggestions, dismissBook } = useBookSuggestions(catalog);

  if (!isListComplete) {
    return (
      <IncompleteListState errorMessage="Suggestions need your whole list, and it hasn’t loaded. Check your connection." />
    );
  }
  return (
    <FlatList
      data={suggestions}
      keyExtractor={({ book }) => book.id}
      renderItem={({ item, index }) => (
        <>
          {suggestions?.[index - 1]?.kind !== item.kind && (
            <SectionHeader title={SECTION_TITLES[item.kind]} />
          )}
          <SuggestionRow suggestion={item} onDismiss={() => void dismissBook(item.book)} />
        </>
      )}
      ListEmptyComponent={
        suggestions === null ? (
          <RowSkeletons />
        ) : (
          <EmptyState
            icon={Compass}
            title="No more suggestions for now"
            message="Finish or rate a book for new ones, or pick a genre above."
          />
        )
      }
      initialNumToRender={6}
      contentContainerClassName="grow px-5 pb-4"
    />
  );
}
