import { type Book, isHiddenBook, type ListEntry } from '@inkgrove/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { getCoverPalette } from '@/components/getCoverPalette';
import { IconButton } from '@/components/IconButton';
import { navigateBack } from '@/components/navigateBack';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { ListOfflineNotice } from '@/features/reading-list/components/ListOfflineNotice';
import { PageCountSheet } from '@/features/reading-list/components/PageCountSheet';
import { ReviewSheet } from '@/features/reading-list/components/ReviewSheet';
import { useListActions } from '@/features/reading-list/hooks/useListActions';

import type { BookSheetName } from '../EntrySectionProps';
import { useBookPermissions } from '../hooks/useBookPermissions';
import { AddBookButtons } from './AddBookButtons';
import { BookActionsSheet } from './BookActionsSheet';
import { BookCommunity } from './BookCommunity';
import { BookHero } from './BookHero';
import { FinishedCard } from './FinishedCard';
import { OwnCoverSheet } from './OwnCoverSheet';
import { OpenedRoomMessages } from './OpenedRoomMessages';
import { PreviousReadsCard } from './PreviousReadsCard';
import { PrivateBookRow } from './PrivateBookRow';
import { ProgressCard } from './ProgressCard';
import { ReadingDatesSheet } from './ReadingDatesSheet';
import { ReviewCard } from './ReviewCard';
import { StatusControl } from './StatusControl';

interface BookDetailsProps {
  book: Book;
  /** Null when the book is not on the list. */
  entry: ListEntry | null;
}

export function BookDetails({ book, entry }: BookDetailsProps): ReactElement {
  const { addBook, removeBook } = useListActions();
  const permissions = useBookPermissions(book);
  const [sheetName, setSheetName] = useState<BookSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const openReviewSheet = (): void => setSheetName('review');
  const StatusCard = entry?.status === 'read' ? FinishedCard : ProgressCard;

  async function removeAndGoBack(): Promise<void> {
    if (await removeBook(book)) {
      navigateBack();
    }
  }

  return (
    <ScrollScreen
      glowColor={getCoverPalette(book).accent}
      className="gap-3 pt-0"
      header={
        <StackHeader
          className="pb-0"
          actions={
            <IconButton
              icon={Ellipsis}
              label="Book options"
              onPress={() => setSheetName('actions')}
            />
          }
        />
      }
      footer={
        entry === null && (
          <Button label="Add to Want to read" icon={Plus} onPress={() => void addBook(book)} />
        )
      }
    >
      <BookHero book={book} entry={entry} />
      <ListOfflineNotice className="px-0 py-0" />
      {entry === null ? (
        <AddBookButtons book={book} onMarkedRead={openReviewSheet} />
      ) : (
        <>
          <StatusControl entry={entry} onMarkedRead={openReviewSheet} />
          <StatusCard entry={entry} onOpenSheet={setSheetName} />
          <ReviewCard entry={entry} onOpenSheet={setSheetName} />
          <PreviousReadsCard entry={entry} />
          {sheetName === 'pageCount' && <PageCountSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'cover' && <OwnCoverSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'dates' && <ReadingDatesSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'review' && <ReviewSheet entry={entry} onClose={closeSheet} />}
        </>
      )}
      <OpenedRoomMessages bookId={book.id} entry={entry} />
      {!isHiddenBook(book) && <BookCommunity book={book} isShared={permissions.isShared} />}
      {entry && <PrivateBookRow entry={entry} />}
      {entry && (
        <Button
          label="Remove from my list"
          icon={Trash}
          variant="dangerText"
          size="medium"
          className="self-center"
          onPress={() => void removeAndGoBack()}
        />
      )}
      {sheetName === 'actions' && (
        <BookActionsSheet
          book={book}
          entry={entry}
          permissions={permissions}
          onOpenSheet={setSheetName}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'report' && (
        <ReportSheet
          target={{ type: 'book', id: book.id }}
          isCorrectionOnly={!permissions.canReportViolation}
          onClose={closeSheet}
        />
      )}
    </ScrollScreen>
  );
}
