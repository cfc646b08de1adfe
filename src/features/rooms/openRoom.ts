import { router } from 'expo-router';

import type { ButtonAction } from '@/components/Button';
import { getDetailPath } from '@/lib/detailPaths';

export const NEW_BOOK_ROOM_ACTION: ButtonAction = {
  label: 'New book room',
  onPress: () => router.navigate('/rooms/new'),
};

export function openRoom(roomId: string): void {
  router.navigate(getDetailPath('room', roomId));
}
