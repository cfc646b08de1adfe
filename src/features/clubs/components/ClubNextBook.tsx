import { type Book, type Club, setClubBookContract } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import Vote from 'lucide-react-native/icons/vote';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { chooseAction } from '@/components/dialogs';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';

import { useClubMutation } from '../hooks/useClubMutation';
import { ClubBookPicker } from './ClubBookPicker';
import { StartPollSheet } from './StartPollSheet';

function WinnerRow({ book }: { book: Book }): ReactElement {
  const entry = useListEntry(book.id);
  const { addBook } = useListActions();
  return (
    <ListRow
      leading={<BookCover book={book} width={40} />}
      title={book.title}
      subtitle={book.author}
      trailing={
        entry ? (
          <Text variant="caption" color="muted">
            On your list
          </Text>
        ) : (
          <Button
            label="Add"
            aria-label={`Add ${book.title} to my list`}
            variant="outline"
            size="small"
            onPress={() => void addBook(book)}
          />
        )
      }
    />
  );
}

/** The winner of the latest vote, and the owner's ways to move the club to another book. */
export function ClubNextBook({
  club,
  isOwner,
}: {
  club: Club;
  isOwner: boolean;
}): ReactElement | null {
  const { id: clubId, currentBook, nextBook, poll } = club;
  const [openPicker, setOpenPicker] = useState<'book' | 'poll' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const { mutate, isPending } = useClubMutation(setClubBookContract);
  if (!isOwner && nextBook === null) return null;

  async function startBook(book: Book | null): Promise<void> {
    if (currentBook === null) {
      mutate({ clubId, book, isCurrentBookFinished: false });
      return;
    }
    const isCurrentBookFinished = await chooseAction({
      icon: BookCheck,
      title: book ? `Start ${book.title}?` : `Finish ${currentBook.title}?`,
      message: `The schedule of ${currentBook.title} is removed. Its messages stay covered for anyone who hasn’t got that far.`,
      actions: [
        { value: true, label: 'Move it to past books', variant: 'primary' },
        { value: false, label: 'We didn’t read it', variant: 'secondary' },
      ],
    });
    if (isCurrentBookFinished !== null) mutate({ clubId, book, isCurrentBookFinished });
  }

  return (
    <ListGroup title={currentBook ? 'Next book' : 'Choose a book'}>
      {nextBook && <WinnerRow book={nextBook} />}
      {isOwner && nextBook && (
        <ListRow
          icon={BookOpen}
          title={`Start ${nextBook.title}`}
          disabled={isPending}
          onPress={() => void startBook(nextBook)}
        />
      )}
      {isOwner && poll === null && (
        <ListRow
          icon={Vote}
          title="Start a vote"
          subtitle="Members suggest books and vote"
          onPress={() => setOpenPicker('poll')}
        />
      )}
      {isOwner && (
        <ListRow
          icon={BookOpen}
          title="Pick a book yourself"
          disabled={isPending}
          onPress={() => setOpenPicker('book')}
        />
      )}
      {isOwner && currentBook && nextBook === null && (
        <ListRow
          icon={BookCheck}
          title="Finish the current book"
          disabled={isPending}
          onPress={() => void startBook(null)}
        />
      )}
      <ClubBookPicker
        title="Pick a book"
        isOpen={openPicker === 'book'}
        onSelect={(book) => void startBook(book)}
        onClose={closePicker}
      />
      {openPicker === 'poll' && <StartPollSheet clubId={clubId} onClose={closePicker} />}
    </ListGroup>
  );
}
