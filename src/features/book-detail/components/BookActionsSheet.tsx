import { abandonReading, type Book, type ListEntry } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Flag from 'lucide-react-native/icons/flag';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { runSystemAction } from '@/components/runSystemAction';
import { Sheet } from '@/components/Sheet';
import { SheetAction } from '@/components/SheetAction';
import { useListActions } from '@/features/reading-list/hooks/useListActions';
import { createDeepLink } from '@/lib/detailPaths';
import { useServices } from '@/services/useServices';

import type { BookSheetName } from '../EntrySectionProps';

interface BookActionsSheetProps {
  book: Book;
  entry: ListEntry | null;
  isReportable: boolean;
  onOpenSheet: (sheetName: BookSheetName) => void;
  onClose: () => void;
}

function createShareText({ id, source, title, author }: Book): string {
  const description = `${title} by ${author}`;
  // An imported book exists only on this reader's list, so a link would open nothing for others.
  return source === 'imported' ? description : `${description}\n${createDeepLink('book', id)}`;
}

export function BookActionsSheet({
  book,
  entry,
  isReportable,
  onOpenSheet,
  onClose,
}: BookActionsSheetProps): ReactElement {
  const { files } = useServices();
  const { editEntry } = useListActions();

  function shareBook(): void {
    onClose();
    runSystemAction(files.shareText(createShareText(book)), 'This book couldn’t be shared.');
  }

  function abandonBook(): void {
    onClose();
    void editEntry(book.id, abandonReading);
  }

  return (
    <Sheet isOpen label="Book options" onClose={onClose}>
      <SheetAction icon={Share2} title="Share book" onPress={shareBook} />
      {entry && (
        <SheetAction
          icon={BookOpen}
          title="Edit page count"
          subtitle="Match your edition"
          onPress={() => onOpenSheet('pageCount')}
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
      {isReportable && (
        <SheetAction
          icon={Flag}
          title="Report book"
          isDanger
          onPress={() => onOpenSheet('report')}
        />
      )}
    </Sheet>
  );
}
