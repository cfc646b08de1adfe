import { hasHistory } from '@inkgrove/domain';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { SheetAction } from '@/components/SheetAction';
import type { EntrySheetProps } from '@/features/reading-list/hooks/useEntrySheetSave';
import { useListActions } from '@/features/reading-list/hooks/useListActions';

export function EraseEntryAction({ entry, onClose }: EntrySheetProps): ReactElement | null {
  const { eraseBook } = useListActions();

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
      subtitle="Your dates, rating and review don’t come back"
      isDanger
      onPress={() => void eraseAndGoBack()}
    />
  ) : null;
}
