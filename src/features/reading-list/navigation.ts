import { router } from 'expo-router';

import { getDetailPath } from '@/lib/detailPaths';

export function openBookDetail(bookId: string): void {
  router.navigate(getDetailPath('book', bookId));
}

export function openBookSearch(query?: string): void {
  router.navigate({ pathname: '/books/search', params: query === undefined ? {} : { query } });
}
