import { type Genre, GENRE_LABELS, GENRES, getGenreRoomId } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { showErrorToast } from '@/components/showErrorToast';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

/** A reader's genres are the genre rooms that they have joined. */
export function GenrePickerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const session = useSession();
  const [genres, setGenres] = useState<Genre[]>([]);

  function toggleGenre(genre: Genre): void {
    setGenres(
      genres.includes(genre) ? genres.filter((item) => item !== genre) : [...genres, genre],
    );
  }

  async function joinRooms(): Promise<void> {
    onClose();
    for (const genre of genres) {
      await getMembershipStore(session).getState().joinRoom(getGenreRoomId(genre));
    }
  }

  return (
    <Sheet
      isOpen
      title="What do you like to read?"
      subtitle="You join each genre’s room, and can leave it any time."
      footer={
        <Button
          label={genres.length === 0 ? 'Join rooms' : `Join ${formatCount(genres.length, 'room')}`}
          disabled={genres.length === 0}
          onPress={() => void joinRooms().catch(showErrorToast)}
        />
      }
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-2">
        {GENRES.map((genre) => (
          <Chip
            key={genre}
            role="checkbox"
            label={GENRE_LABELS[genre]}
            isSelected={genres.includes(genre)}
            onPress={() => toggleGenre(genre)}
          />
        ))}
      </View>
    </Sheet>
  );
}
