import type { ReactElement } from 'react';

import { Portal } from './overlay/Portal';
import { SheetPanel, type SheetPanelProps } from './overlay/SheetPanel';

interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
}

/** A bottom sheet. Its content mounts on each opening and is retained while it slides out. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  if (!isOpen) {
    return null;
  }
  return (
    <Portal onRequestClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Portal>
  );
}
