import { router } from 'expo-router';

export function openBookDetail(bookId: string): void {
  router.navigate(`/book/${bookId}`);
}

export function openBookSearch(): void {
  router.navigate('/books/search');
}
