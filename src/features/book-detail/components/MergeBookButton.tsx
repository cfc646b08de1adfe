import type { Book } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/showErrorToast';
import { StackHeader } from '@/components/StackHeader';
import { BookSearchList } from '@/features/book-search/components/BookSearchList';
import { BookRow } from '@/features/books/components/BookRow';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { mergeBooks } from '../api';

interface MergeBookButtonProps {
  duplicate: Book;
  onMerged: () => void;
}

const PICKER_TITLE = 'Book to keep';

/** Lets a moderator choose the book that replaces `duplicate`. */
export function MergeBookButton({ duplicate, onMerged }: MergeBookButtonProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const [isPicking, setIsPicking] = useState(false);
  const [queryText, setQueryText] = useState(duplicate.title);
  const closePicker = (): void => setIsPicking(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (bookId: string) => mergeBooks(session, { duplicateId: duplicate.id, bookId }),
    onError: (error) => showErrorToast(error),
  });

  async function confirmMerge(book: Book): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: Merge,
      title: 'Merge these books?',
      message: `The list entries, meetups, members and messages of “${duplicate.title}” by ${duplicate.author} move to “${book.title}” by ${book.author}. This can’t be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
    });
    if (isConfirmed) {
      closePicker();
      // Passed here, so that it does not run after the moderator has left the screen.
      mutate(book.id, { onSuccess: onMerged });
    }
  }

  return (
    <>
      <Button
        label="Merge into another book"
        icon={Merge}
        variant="secondary"
        size="medium"
        isLoading={isPending}
        disabled={!isOnline}
        onPress={() => setIsPicking(true)}
      />
      <FullScreenModal isOpen={isPicking} label={PICKER_TITLE} onClose={closePicker}>
        <Screen header={<StackHeader title={PICKER_TITLE} onBack={closePicker} />}>
          <BookSearchList
            queryText={queryText}
            onChangeQueryText={setQueryText}
            excludedBookId={duplicate.id}
            emptyMessage="Try fewer words, or the author’s name."
            renderBook={(book) => <BookRow book={book} onPress={() => void confirmMerge(book)} />}
          />
        </Screen>
      </FullScreenModal>
    </>
  );
}
