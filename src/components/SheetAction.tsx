import type { ReactElement } from 'react';

import { ListRow, type ListRowContentProps } from './ListRow';

interface SheetActionProps extends ListRowContentProps {
  onPress: () => void;
}

/** A row that acts at once, and so has no chevron. */
export function SheetAction(props: SheetActionProps): ReactElement {
  return <ListRow {...props} trailing={null} />;
}
