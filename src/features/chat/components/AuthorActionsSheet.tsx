import type { Message, ReportSubject } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/Sheet';

import { useSafetyActions } from '../hooks/useSafetyActions';
import { SheetActionList } from './SheetActionList';

interface AuthorActionsSheetProps {
  message: Message;
  onReport: (subject: ReportSubject) => void;
  onClose: () => void;
}

export function AuthorActionsSheet({
  message,
  onReport,
  onClose,
}: AuthorActionsSheetProps): ReactElement {
  const { id, roomId, authorId, authorHandle, authorLevel } = message;
  const actions = useSafetyActions(
    message,
    () =>
      authorId !== null && onReport({ type: 'user', id: authorId, sourceMessage: { id, roomId } }),
  );
  return (
    <Sheet isOpen title={authorHandle} subtitle={`Level ${authorLevel} reader`} onClose={onClose}>
      <SheetActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
