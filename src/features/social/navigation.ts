import { router } from 'expo-router';

export function openPublicProfile(userId: string): void {
  router.navigate(`/reader/${userId}`);
}

export function openSuggestedReaders(): void {
  router.navigate('/suggested-readers');
}
