import {
  type Club,
  type ClubMember,
  type PastBook,
  setClubSharingContract,
} from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { BookCover } from '@/features/books/components/BookCover';
import { RatingDisplay } from '@/features/reading-list/components/RatingDisplay';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { getDetailPath } from '@/lib/detailPaths';
import { useSession } from '@/lib/session/useSession';

import { useClubMutation } from '../hooks/useClubMutation';

interface SharedRating {
  userId: string;
  handle: string;
  rating: number;
}

interface PastBookSheetProps {
  clubId: string;
  pastBook: PastBook;
  ratings: SharedRating[];
  onClose: () => void;
}

const INITIAL_ROW_COUNT = 3;
/** The rows are not virtualized, so a long history opens in pages. */
const PAGE_ROW_COUNT = 20;

function listSharedRatings({ id }: PastBook, members: ClubMember[]): SharedRating[] {
  return members.flatMap(({ userId, handle, ratings }) => {
    const rating = ratings[id];
    return rating === undefined ? [] : [{ userId, handle, rating }];
  });
}

function describeRatings(ratings: SharedRating[]): string {
  if (ratings.length === 0) return 'no ratings shared';
  const average = ratings.reduce((sum, { rating }) => sum + rating, 0) / ratings.length;
  return `rated ${average.toFixed(1)} by ${ratings.length}`;
}

function PastBookSheet({ clubId, pastBook, ratings, onClose }: PastBookSheetProps): ReactElement {
  const { uid } = useSession();
  const { book } = pastBook;
  const ownRating = useListEntry(book.id)?.rating ?? null;
  const sharedRating = ratings.find(({ userId }) => userId === uid)?.rating ?? null;
  const { mutate, isPending } = useClubMutation(setClubSharingContract);
  const shareRating = (rating: number | null): void =>
    mutate({ clubId, pastBookRating: { pastBookId: pastBook.id, rating } });

  function openBook(): void {
    onClose();
    router.push(getDetailPath('book', book.id));
  }

  const footer = (
    <>
      {ownRating !== null && ownRating !== sharedRating && (
        <Button
          label={`Share my rating of ${ownRating}`}
          isLoading={isPending}
          onPress={() => shareRating(ownRating)}
        />
      )}
      <Button
        label={ownRating === null ? 'Rate this book' : 'Open this book'}
        variant="secondary"
        onPress={openBook}
      />
      {sharedRating !== null && (
        <Button
          label="Stop sharing my rating"
          variant="mutedText"
          size="medium"
          disabled={isPending}
          onPress={() => shareRating(null)}
        />
      )}
    </>
  );
  return (
    <Sheet isOpen title={book.title} subtitle={book.author} footer={footer} onClose={onClose}>
      {ratings.map(({ userId, handle, rating }) => (
        <ListRow
          key={userId}
          leading={<Avatar userId={userId} handle={handle} size={40} />}
          title={userId === uid ? 'You' : handle}
          trailing={<RatingDisplay rating={rating} />}
        />
      ))}
      {ratings.length === 0 && (
        <Text color="muted">The club sees a rating only when its reader shares it here.</Text>
      )}
    </Sheet>
  );
}

/** The club's past books, with the ratings that members chose to share. */
export function ClubHistory({ club }: { club: Club }): ReactElement | null {
  const { pastBooks, members } = club;
  const blockedUserIds = useBlockedUserIds();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [openId, setOpenId] = useState<string | null>(null);
  if (pastBooks.length === 0) return null;

  const raters = members.filter(({ userId }) => !blockedUserIds.has(userId));
  const shownBooks = pastBooks.slice(0, rowCount);
  const openBook = pastBooks.find(({ id }) => id === openId);
  return (
    <View>
      <SectionHeader title="Past books" />
      <ListGroup>
        {shownBooks.map((pastBook) => (
          <ListRow
            key={pastBook.id}
            leading={<BookCover book={pastBook.book} width={40} />}
            title={pastBook.book.title}
            subtitle={`${format(pastBook.finishedAt, 'MMMM yyyy')} · ${describeRatings(listSharedRatings(pastBook, raters))}`}
            onPress={() => setOpenId(pastBook.id)}
          />
        ))}
        {rowCount < pastBooks.length && (
          <Button
            label="Show earlier books"
            variant="text"
            size="medium"
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListGroup>
      {openBook && (
        <PastBookSheet
          clubId={club.id}
          pastBook={openBook}
          ratings={listSharedRatings(openBook, raters)}
          onClose={() => setOpenId(null)}
        />
      )}
    </View>
  );
}
