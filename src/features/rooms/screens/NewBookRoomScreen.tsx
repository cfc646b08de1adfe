import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { BookPicker } from '@/features/book-search/components/BookPicker';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { getDetailPath } from '@/lib/detailPaths';
import { useIsOnline } from '@/lib/useIsOnline';
import { colors } from '@/theme/colors';

import { useOpenBookRoom } from '../hooks/useOpenBookRoom';

export function NewBookRoomScreen(): ReactElement {
  const isOnline = useIsOnline();
  const { openBookRoom, openingBookId } = useOpenBookRoom((roomId) =>
    router.replace(getDetailPath('room', roomId)),
  );
  const progress = openingBookId !== null && (
    <ActivityIndicator aria-label="Opening the room" color={colors.primaryText} />
  );
  return (
    <Screen gradient="indigo" header={<StackHeader title="New book room" actions={progress} />}>
      <Text variant="caption" color="muted" className="px-5 pb-3 text-center">
        Pick a book to start its room. If it already has one, you’ll go straight there.
      </Text>
      {!isOnline && (
        <OfflineNotice message="Offline. Reconnect to open a new room." className="pt-0" />
      )}
      <SuspensionNotice activity="start new rooms" className="mx-5 mb-2" />
      <BookPicker onSelect={openBookRoom} />
    </Screen>
  );
}
