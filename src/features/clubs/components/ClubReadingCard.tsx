import type { Book, Club } from '@inkgrove/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { PressableScale } from '@/components/PressableScale';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { BookCover } from '@/features/books/components/BookCover';
import { ProgressSheet } from '@/features/reading-list/components/ProgressSheet';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { getDetailPath } from '@/lib/detailPaths';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

import { describeOwnProgress, describePace } from '../describeSchedule';
import { type MemberPosition, MemberProgressTrack } from './MemberProgressTrack';

interface ClubReadingCardProps {
  club: Club;
  book: Book;
}

function describePercent(percent: number | null): string {
  if (percent === null) return 'Not shared';
  return percent === 100 ? 'Finished' : `${percent}%`;
}

/** The club's book, the user's progress in it, and where the other members are. */
export function ClubReadingCard({ club, book }: ClubReadingCardProps): ReactElement {
  const { uid } = useSession();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const blockedUserIds = useBlockedUserIds();
  const entry = useListEntry(book.id);
  const { addBook } = useListActions();
  const [openSheet, setOpenSheet] = useState<'progress' | 'members' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const ownPercent = entry?.percent ?? 0;
  const pace = describePace(club.milestones, ownPercent, now);
  const positions = club.members
    .filter(({ userId }) => !blockedUserIds.has(userId))
    .map(({ userId, handle, progress }): MemberPosition => {
      const sharedPercent = progress?.bookId === book.id ? progress.percent : null;
      return { userId, handle, percent: userId === uid ? ownPercent : sharedPercent };
    })
    .sort((first, second) => (second.percent ?? -1) - (first.percent ?? -1));

  const action = entry
    ? {
        label: entry.status === 'read' ? 'Review' : 'Update',
        onPress: () => setOpenSheet('progress'),
      }
    : {
        label: 'Start',
        'aria-label': `Start reading ${book.title}`,
        onPress: () => void addBook(book, 'reading'),
      };
  const actionButton = <Button variant="outline" size="small" {...action} />;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <PressableScale
          aria-label={`${book.title} by ${book.author}`}
          className="flex-1 flex-row items-center gap-3"
          pressedScale={0.985}
          onPress={() => router.push(getDetailPath('book', book.id))}
        >
          <BookCover book={book} width={62} />
          <View className="flex-1">
            <Text variant="overline" color="muted">
              Reading together
            </Text>
            <Text variant="section" numberOfLines={2}>
              {book.title}
            </Text>
            <Text variant="caption" color="muted">
              {describeOwnProgress(entry)}
            </Text>
          </View>
        </PressableScale>
        {!isCompact && actionButton}
      </View>
      {isCompact && actionButton}
      <PressableScale
        aria-label="Everyone’s progress"
        pressedScale={0.985}
        onPress={() => setOpenSheet('members')}
      >
        <MemberProgressTrack
          positions={positions}
          ownId={uid}
          ownPercent={ownPercent}
          milestones={club.milestones}
        />
      </PressableScale>
      {pace !== null && (
        <Text variant="caption" color="secondary">
          {pace}
        </Text>
      )}

      <ProgressSheet bookId={openSheet === 'progress' ? book.id : null} onClose={closeSheet} />
      <Sheet isOpen={openSheet === 'members'} title="Everyone’s progress" onClose={closeSheet}>
        {positions.map(({ userId, handle, percent }) => (
          <ListRow
            key={userId}
            leading={<Avatar userId={userId} handle={handle} size={40} />}
            title={userId === uid ? 'You' : handle}
            trailing={
              <Text variant="caption" color="muted">
                {describePercent(percent)}
              </Text>
            }
          />
        ))}
      </Sheet>
    </Card>
  );
}
