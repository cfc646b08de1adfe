import { router } from 'expo-router';

import { getDetailPath } from '@/lib/detailPaths';

export function openPublicProfile(userId: string): void {
  router.navigate(getDetailPath('reader', userId));
}

export function openSuggestedReaders(): void {
  router.navigate('/suggested-readers');
}
