import type { ListEntry } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useListActions } from '@/features/reading-list/hooks/useListActions';

export function PrivateBookRow({ entry }: { entry: ListEntry }): ReactElement {
  const { editEntry } = useListActions();

  return (
    <ListGroup>
      <SwitchRow
        icon={Lock}
        title="Private book"
        subtitle={
          entry.isPrivate
            ? 'Only you see it on your list'
            : 'Keep it off your profile and out of feeds'
        }
        value={entry.isPrivate}
        onValueChange={(isPrivate) => void editEntry(entry.bookId, () => ({ isPrivate }))}
      />
    </ListGroup>
  );
}
