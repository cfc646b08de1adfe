import { type Genre, GENRE_LABELS, GENRES } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ErrorState } from '@/components/ErrorState';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { CATALOG_ERROR_MESSAGE, useCatalog } from '@/features/books/hooks/useCatalog';

import { GenreBookList } from '../components/GenreBookList';
import { SuggestionList } from '../components/SuggestionList';

export function DiscoverScreen(): ReactElement {
  const { catalog, status, retry } = useCatalog();
  const [selectedGenre, setSelectedGenre] = useState<Genre | null>(null);

  function renderBooks(): ReactElement {
    if (status === 'error') {
      return <ErrorState message={CATALOG_ERROR_MESSAGE} onRetry={retry} />;
    }
    if (catalog === null) {
      return (
        <View className="px-5">
          <RowSkeletons />
        </View>
      );
    }
    return selectedGenre === null ? (
      <SuggestionList catalog={catalog} />
    ) : (
      <GenreBookList key={selectedGenre} catalog={catalog} genre={selectedGenre} />
    );
  }

  return (
    <Screen gradient="forest" header={<StackHeader title="What to read next" />}>
      <View role="radiogroup" aria-label="Books to show">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-5 py-2"
        >
          {[null, ...GENRES].map((genre) => (
            <Chip
              key={genre}
              label={genre === null ? 'For you' : GENRE_LABELS[genre]}
              isSelected={genre === selectedGenre}
              onPress={() => setSelectedGenre(genre)}
            />
          ))}
        </ScrollView>
      </View>
      {renderBooks()}
    </Screen>
  );
}
