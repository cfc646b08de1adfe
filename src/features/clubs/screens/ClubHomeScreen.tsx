import { type Club, getPrivateRoomId, maskSlurs } from '@inkgrove/domain';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { getCoverPalette } from '@/components/getCoverPalette';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ClubMeetups } from '@/features/events/components/ClubMeetups';
import { useUnreadCount } from '@/features/rooms/hooks/useUnreadCount';
import { getDetailPath } from '@/lib/detailPaths';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { colors } from '@/theme/colors';

import { ClubHeaderActions } from '../components/ClubHeaderActions';
import { ClubHistory } from '../components/ClubHistory';
import { ClubNextBook } from '../components/ClubNextBook';
import { ClubPollCard } from '../components/ClubPollCard';
import { ClubReadingCard } from '../components/ClubReadingCard';
import { ClubSchedule } from '../components/ClubSchedule';
import { ClubUnavailable } from '../components/ClubUnavailable';
import { ProgressSharingRow } from '../components/ProgressSharingRow';
import { useClub } from '../hooks/useClub';

function ClubHome({ club }: { club: Club }): ReactElement {
  const { currentBook: book, poll } = club;
  const isOwner = club.ownerId === useSession().uid;
  const isOnline = useIsOnline();
  const roomId = getPrivateRoomId('club', club.id);
  const unreadCount = useUnreadCount(roomId);

  return (
    <ScrollScreen
      glowColor={book ? getCoverPalette(book).accent : colors.primary}
      header={<StackHeader actions={<ClubHeaderActions club={club} />} />}
      footer={
        <Button
          label={unreadCount > 0 ? `Open club chat · ${unreadCount} new` : 'Open club chat'}
          icon={MessagesSquare}
          onPress={() => router.push(getDetailPath('room', roomId))}
        />
      }
    >
      <View>
        <Text
          variant="overline"
          color="secondary"
        >{`Private club · ${formatCount(club.members.length, 'member')}`}</Text>
        <Text role="heading" variant="title">
          {maskSlurs(club.name)}
        </Text>
      </View>
      {!isOnline && <OfflineNotice className="px-0 py-0" />}
      {book && <ClubReadingCard club={club} book={book} />}
      {!book && !isOwner && poll === null && (
        <Notice
          icon={BookOpen}
          title="No book yet"
          message="The owner can pick one or start a vote. Say what you’d like in the chat."
        />
      )}
      {poll && <ClubPollCard club={club} poll={poll} />}
      {book && <ClubSchedule club={club} book={book} isOwner={isOwner} />}
      {!book && <ClubNextBook club={club} isOwner={isOwner} />}
      <ClubMeetups clubId={club.id} bookId={book?.id} />
      {book && <ClubNextBook club={club} isOwner={isOwner} />}
      <ClubHistory club={club} />
      <ListGroup>
        <ProgressSharingRow club={club} />
      </ListGroup>
    </ScrollScreen>
  );
}

export function ClubHomeScreen(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const { club, isLoading } = useClub(clubId);
  return club ? <ClubHome club={club} /> : <ClubUnavailable isLoading={isLoading} />;
}
