import { type Book, createWebLink } from '@inkgrove/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { runSystemAction } from '@/components/runSystemAction';
import { StackHeader } from '@/components/StackHeader';
import { useServices } from '@/services/useServices';

interface BookDetailHeaderProps {
  book: Book;
  isShared: boolean;
  onOpenOptions: () => void;
}

export function BookDetailHeader({
  book,
  isShared,
  onOpenOptions,
}: BookDetailHeaderProps): ReactElement {
  const { config, files } = useServices();

  function shareBook(): void {
    // A link to a book that exists only on this reader's list would open nothing for others.
    const link = isShared ? `\n${createWebLink(config.webUrl, 'book', book.id)}` : '';
    runSystemAction(
      files.shareText(`${book.title} by ${book.author}${link}`),
      'This book couldn’t be shared.',
    );
  }

  return (
    <StackHeader
      className="pb-0"
      actions={
        <>
          <IconButton icon={Share2} label="Share book" onPress={shareBook} />
          <IconButton icon={Ellipsis} label="Book options" onPress={onOpenOptions} />
        </>
      }
    />
  );
}
