import { router } from 'expo-router';

export function openBookDetail(bookId: string): void {
  router.navigate(`/book/${bookId}`);
}

export function openBookSearch(query?: string): void {
  router.navigate({ pathname: '/books/search', params: query === undefined ? {} : { query } });
}
