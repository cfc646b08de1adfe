import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { openBookSearch } from '@/features/reading-list/navigation';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useIsOnline } from '@/lib/useIsOnline';

import { LevelCard } from '../components/LevelCard';
import { StarEventRow } from '../components/StarEventRow';
import { StarRulesSheet } from '../components/StarRulesSheet';
import { useStarHistory } from '../hooks/useStarHistory';

export function StarHistoryScreen(): ReactElement {
  const { stars } = useCurrentUser();
  const query = useStarHistory();
  const isOnline = useIsOnline();
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);

  return (
    <Screen header={<StackHeader title="Star history" />}>
      {!isOnline && query.items.length > 0 && <OfflineNotice />}
      <PagedList
        query={query}
        renderItem={({ item, index }) => (
          <StarEventRow starEvent={item} previousStarEvent={query.items[index - 1]} />
        )}
        ListHeaderComponent={
          <LevelCard
            stars={stars}
            action={{ label: 'How to earn', onPress: () => setIsRulesSheetOpen(true) }}
          />
        }
        skeleton={<RowSkeletons leading="icon" className="pt-4" />}
        emptyState={
          <EmptyState
            icon={Star}
            tone="star"
            title="Earn your first star."
            message="Add a book, join a room or say hello. Every star shows up here."
            action={{ label: 'Add book', onPress: () => openBookSearch() }}
          />
        }
      />
      <StarRulesSheet isOpen={isRulesSheetOpen} onClose={() => setIsRulesSheetOpen(false)} />
    </Screen>
  );
}
