import type { SeriesIdentity } from '@inkgrove/domain';
import { router } from 'expo-router';

import { getDetailPath } from '@/lib/detailPaths';

// These push, so that Back returns to each book that was opened before.

export function openBook(bookId: string): void {
  router.push(getDetailPath('book', bookId));
}

export function openSeries({ name, author }: SeriesIdentity): void {
  router.push({ pathname: '/books/series', params: { name, author } });
}

export function openAuthor(name: string): void {
  router.push({ pathname: '/books/author', params: { name } });
}
