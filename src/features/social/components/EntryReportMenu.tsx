import { type Book, getListEntryId, isHiddenBook, type ReportTarget } from '@inkgrove/domain';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { OptionsMenu } from '@/components/OptionsMenu';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';

interface EntryReportMenuProps {
  ownerId: string;
  book: Book;
  hasReview: boolean;
}

/** Reports the text of another reader's entry: the book's name, or the review. */
export function EntryReportMenu({
  ownerId,
  book,
  hasReview,
}: EntryReportMenuProps): ReactElement | null {
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const id = getListEntryId(ownerId, book.id);
  const actions = [
    { type: 'entry', title: 'Report title or author', isOffered: !isHiddenBook(book) } as const,
    { type: 'review', title: 'Report review', isOffered: hasReview } as const,
  ]
    .filter(({ isOffered }) => isOffered)
    .map(({ type, title }) => ({
      title,
      icon: Flag,
      onPress: () => setReportTarget({ type, id }),
    }));
  if (actions.length === 0) {
    return null;
  }

  return (
    <View className="-mr-3 -mt-2.5">
      <OptionsMenu
        label="Book options"
        buttonLabel={`More options for ${book.title}`}
        variant="muted"
        actions={actions}
      />
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </View>
  );
}
