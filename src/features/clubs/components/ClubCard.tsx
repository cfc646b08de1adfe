import { type Club, getPrivateRoomId, maskSlurs } from '@inkgrove/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { getCoverPalette } from '@/components/getCoverPalette';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useUnreadCount } from '@/features/rooms/hooks/useUnreadCount';
import { getDetailPath } from '@/lib/detailPaths';
import { formatCount } from '@/lib/formatNumbers';
import { useNow } from '@/lib/useNow';
import { colors } from '@/theme/colors';

import { describePace } from '../describeSchedule';

const MAX_AVATAR_COUNT = 5;

/** A club at the top of Rooms. */
export function ClubCard({ club }: { club: Club }): ReactElement {
  const { currentBook: book, members } = club;
  const now = useNow();
  const percent = useListEntry(book?.id ?? null)?.percent ?? 0;
  const unreadCount = useUnreadCount(getPrivateRoomId('club', club.id));
  const name = maskSlurs(club.name);
  const bookStatus = book ? `Reading ${book.title}` : 'No book yet';
  const status =
    describePace(club.milestones, percent, now) ??
    (club.poll === null ? bookStatus : 'Voting on the next book');
  const accent = book ? getCoverPalette(book).accent : colors.primary;

  return (
    <Card
      aria-label={[name, status, unreadCount > 0 && `${unreadCount} new`]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3"
      onPress={() => router.push(getDetailPath('club', club.id))}
    >
      <LinearGradient
        colors={[`${accent}2e`, `${accent}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.7, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {book ? <BookCover book={book} width={58} /> : <IconTile icon={Users} />}
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-2">
          <Text variant="headline" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {unreadCount > 0 && (
            <View className="min-w-6 items-center rounded-full bg-primary px-2 py-0.5">
              <Text variant="footnote" weight="bold" color="onPrimary">
                {unreadCount}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {status}
        </Text>
        {book && (
          <View aria-hidden>
            <ProgressBar percent={percent} label="Your progress" />
          </View>
        )}
        <View className="flex-row flex-wrap items-center">
          {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, handle }) => (
            <Avatar
              key={userId}
              userId={userId}
              handle={handle}
              size={22}
              shape="circle"
              className="-mr-1.5"
            />
          ))}
          <Text variant="caption" color="muted" className="ml-3.5">
            {formatCount(members.length, 'member')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
