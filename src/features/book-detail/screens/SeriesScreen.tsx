import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useSeriesBooks } from '@/features/reading-list/hooks/useRelatedBooks';

import { RelatedBookList } from '../components/RelatedBookList';

export function SeriesScreen(): ReactElement {
  const { name = '', author = '' } = useLocalSearchParams<{ name?: string; author?: string }>();
  const relatedBooks = useSeriesBooks({ name, author });
  return <RelatedBookList overline="Series, in reading order" title={name} {...relatedBooks} />;
}
