import type { ComponentProps, ReactElement } from 'react';

import { SheetAction } from '@/components/SheetAction';
import { showErrorToast } from '@/components/showErrorToast';

export interface SheetActionItem extends Omit<ComponentProps<typeof SheetAction>, 'onPress'> {
  isVisible: boolean;
  runAction: () => unknown;
}

interface SheetActionListProps {
  actions: SheetActionItem[];
  onClose: () => void;
}

/** Each action closes the sheet, runs, and shows its failure in a toast. */
export function SheetActionList({ actions, onClose }: SheetActionListProps): ReactElement[] {
  return actions.flatMap(({ isVisible, runAction, ...rowProps }) => {
    function handlePress(): void {
      onClose();
      Promise.resolve(runAction()).catch(showErrorToast);
    }
    return isVisible
      ? [<SheetAction key={rowProps.title} {...rowProps} onPress={handlePress} />]
      : [];
  });
}
