import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuthorBooks } from '@/features/reading-list/hooks/useRelatedBooks';

import { RelatedBookList } from '../components/RelatedBookList';

export function AuthorScreen(): ReactElement {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  const relatedBooks = useAuthorBooks(name);
  return <RelatedBookList overline="Author" title={name} {...relatedBooks} />;
}
