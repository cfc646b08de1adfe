import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { ClubCard } from '@/features/clubs/components/ClubCard';
import { useOwnClubs } from '@/features/clubs/hooks/useClub';

export function ClubSection(): ReactElement {
  const ownClubs = useOwnClubs();
  return (
    <View className="px-5 pb-2">
      <SectionHeader
        title="Your clubs"
        actionLabel="Start or join"
        onActionPress={() => router.navigate('/clubs/new')}
      />
      {ownClubs.length === 0 && (
        <Text variant="caption" color="muted">
          Read a book in private with your own people.
        </Text>
      )}
      <View className="gap-2.5">
        {ownClubs.map((club) => (
          <ClubCard key={club.id} club={club} />
        ))}
      </View>
    </View>
  );
}
