import type { Catalog, Genre } from '@inkgrove/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';

import { BookResultRow } from '@/features/book-search/components/BookResultRow';

const PAGE_SIZE = 40;

export function GenreBookList({
  catalog,
  genre,
}: {
  catalog: Catalog;
  genre: Genre;
}): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const books = useMemo(() => catalog.listGenreBooks(genre, limit), [catalog, genre, limit]);

  return (
    <FlatList
      data={books}
      renderItem={({ item }) => <BookResultRow book={item} />}
      onEndReached={() => setLimit(books.length + PAGE_SIZE)}
      initialNumToRender={8}
      windowSize={5}
      contentContainerClassName="px-5 pb-4"
    />
  );
}
