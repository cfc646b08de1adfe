import { hasHistory } from '@inkgrove/domain';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { SheetAction } from '@/components/SheetAction';
import { useEraseBook } from '@/features/journal/hooks/useEraseBook';
import type { EntrySheetProps } from '@/features/reading-list/hooks/useEntrySheetSave';

export function EraseEntryAction({ entry, onClose }: EntrySheetProps): ReactElement | null {
  const eraseBook = useEraseBook();

  async function eraseAndGoBack(): Promise<void> {
    onClose();
    if (await eraseBook(entry.book)) {
      navigateBack();
    }
  }

  return hasHistory(entry) ? (
    <SheetAction
      icon={Eraser}
      title="Remove and erase history"
      subtitle="Your dates, rating, review and journal don’t come back"
      isDanger
      onPress={() => void eraseAndGoBack()}
    />
  ) : null;
}
