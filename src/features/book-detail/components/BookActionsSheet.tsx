import { abandonReading, type Book, type ListEntry } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';
import { SheetAction } from '@/components/SheetAction';
import { useListActions } from '@/features/reading-list/hooks/useListActions';

import type { BookSheetName } from '../EntrySectionProps';
import type { BookPermissions } from '../hooks/useBookPermissions';
import { EraseEntryAction } from './EraseEntryAction';

interface BookActionsSheetProps {
  book: Book;
  entry: ListEntry | null;
  permissions: BookPermissions;
  onOpenSheet: (sheetName: BookSheetName) => void;
  onClose: () => void;
}

export function BookActionsSheet({
  book,
  entry,
  permissions: { isShared, canEdit, canReportViolation },
  onOpenSheet,
  onClose,
}: BookActionsSheetProps): ReactElement {
  const { editEntry } = useListActions();

  function editBook(): void {
    onClose();
    router.navigate({ pathname: '/books/edit', params: { bookId: book.id } });
  }

  function abandonBook(): void {
    onClose();
    void editEntry(book.id, abandonReading);
  }

  return (
    <Sheet isOpen label="Book options" onClose={onClose}>
      {entry && (
        <SheetAction
          icon={BookOpen}
          title="Edit page count"
          subtitle="Match your edition"
          onPress={() => onOpenSheet('pageCount')}
        />
      )}
      {entry && (
        <SheetAction
          icon={ImagePlus}
          title={entry.ownCoverId === null ? 'Use my own cover' : 'Change my cover'}
          subtitle="Only you see it"
          onPress={() => onOpenSheet('cover')}
        />
      )}
      {entry && entry.status !== 'want' && (
        <SheetAction icon={Calendar} title="Edit dates" onPress={() => onOpenSheet('dates')} />
      )}
      {entry?.status === 'reading' && !entry.isAbandoned && (
        <SheetAction
          icon={CirclePause}
          title="Did not finish"
          subtitle="Set it aside and keep your page"
          onPress={abandonBook}
        />
      )}
      {canEdit && (
        <SheetAction
          icon={Pencil}
          title="Edit book"
          subtitle="Title, author, year, series and cover"
          onPress={editBook}
        />
      )}
      {isShared && (
        <SheetAction
          icon={Flag}
          title="Report book"
          subtitle={
            canReportViolation
              ? 'A wrong detail, a duplicate or abuse'
              : 'A wrong detail or a duplicate'
          }
          isDanger
          onPress={() => onOpenSheet('report')}
        />
      )}
      {entry && <EraseEntryAction entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
