import { type Book, isHiddenBook, type ListEntry } from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { getCoverPalette } from '@/components/getCoverPalette';
import { navigateBack } from '@/components/navigateBack';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { BookJournalCard } from '@/features/journal/components/BookJournalCard';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { ListOfflineNotice } from '@/features/reading-list/components/ListOfflineNotice';
import { NextInSeries } from '@/features/reading-list/components/NextInSeries';
import { PageCountSheet } from '@/features/reading-list/components/PageCountSheet';
import { ReadingDatesSheet } from '@/features/reading-list/components/ReadingDatesSheet';
import { ReviewSheet } from '@/features/reading-list/components/ReviewSheet';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { BookReviewsSection } from '@/features/reviews/components/BookReviewsSection';
import { CommunityRating } from '@/features/reviews/components/CommunityRating';

import type { BookSheetName } from '../EntrySectionProps';
import { useBookPermissions } from '../hooks/useBookPermissions';
import { AddBookButtons } from './AddBookButtons';
import { BookActionsSheet } from './BookActionsSheet';
import { BookCommunity } from './BookCommunity';
import { BookDetailHeader } from './BookDetailHeader';
import { BookHero } from './BookHero';
import { BookMarksCard } from './BookMarksCard';
import { FinishedCard } from './FinishedCard';
import { OpenedRoomMessages } from './OpenedRoomMessages';
import { OwnCoverSheet } from './OwnCoverSheet';
import { PreviousReadsCard } from './PreviousReadsCard';
import { PrivateBookRow } from './PrivateBookRow';
import { ProgressCard } from './ProgressCard';
import { ReviewCard } from './ReviewCard';
import { SeriesSection } from './SeriesSection';
import { StatusControl } from './StatusControl';

interface BookDetailsProps {
  book: Book;
  /** Null when the book is not on the list. */
  entry: ListEntry | null;
}

export function BookDetails({ book, entry }: BookDetailsProps): ReactElement {
  const { addBook, removeBook } = useListActions();
  const isCompact = useIsCompactLayout();
  const permissions = useBookPermissions(book);
  const [sheetName, setSheetName] = useState<BookSheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const openReviewSheet = (): void => setSheetName('review');
  const isHidden = isHiddenBook(book);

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
        <BookDetailHeader
          book={book}
          isShared={permissions.isShared}
          onOpenOptions={() => setSheetName('actions')}
        />
      }
      footer={
        entry === null && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Start reading"
              variant="secondary"
              className="grow px-3"
              onPress={() => void addBook(book, 'reading')}
            />
            <Button
              label="Want to read"
              aria-label="Add to Want to read"
              icon={isCompact ? undefined : Plus}
              className="grow px-3"
              onPress={() => void addBook(book)}
            />
          </View>
        )
      }
    >
      <BookHero book={book} entry={entry}>
        <CommunityRating bookId={book.id} />
      </BookHero>
      <ListOfflineNotice className="px-0 py-0" />
      {!isHidden && <BookCommunity book={book} isShared={permissions.isShared} />}
      {entry === null ? (
        <AddBookButtons book={book} onMarkedRead={openReviewSheet} />
      ) : (
        <>
          <StatusControl entry={entry} onMarkedRead={openReviewSheet} />
          {entry.status === 'reading' && <ProgressCard entry={entry} onOpenSheet={setSheetName} />}
          {entry.status === 'read' && <FinishedCard entry={entry} onOpenSheet={setSheetName} />}
          <NextInSeries entry={entry} />
          <ReviewCard entry={entry} onOpenSheet={setSheetName} />
          <PreviousReadsCard entry={entry} />
          <BookJournalCard entry={entry} />
          {sheetName === 'pageCount' && <PageCountSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'cover' && <OwnCoverSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'dates' && <ReadingDatesSheet entry={entry} onClose={closeSheet} />}
          {sheetName === 'review' && <ReviewSheet entry={entry} onClose={closeSheet} />}
        </>
      )}
      <OpenedRoomMessages bookId={book.id} entry={entry} />
      {book.series !== null && <SeriesSection book={book} series={book.series} />}
      {!isHidden && <BookReviewsSection book={book} entry={entry} />}
      {entry?.status === 'want' && <ProgressCard entry={entry} onOpenSheet={setSheetName} />}
      {entry && <BookMarksCard entry={entry} />}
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
