import { type BookCommunity, CONTENT_WARNING_LABELS } from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useRequireLinkedAccount } from '@/features/auth/hooks/useRequireLinkedAccount';
import { formatCount } from '@/lib/formatNumbers';

import { ContentWarningSheet } from './ContentWarningSheet';

interface ContentWarningGroupProps {
  bookId: string;
  community: BookCommunity;
  hasFinished: boolean;
}

/** The warnings stay behind a tap, since they can give the plot away. */
export function ContentWarningGroup({
  bookId,
  community: { warningCounts, ownWarnings },
  hasFinished,
}: ContentWarningGroupProps): ReactElement | null {
  const requireLinkedAccount = useRequireLinkedAccount();
  const [sheetName, setSheetName] = useState<'view' | 'edit' | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const canEdit = hasFinished || ownWarnings.length > 0;
  if (warningCounts.length === 0 && !canEdit) {
    return null;
  }

  return (
    <>
      <ListGroup>
        {warningCounts.length > 0 && (
          <ListRow
            icon={TriangleAlert}
            title="Content warnings"
            subtitle={`${formatCount(warningCounts.length, 'topic')}, which may spoil the plot`}
            onPress={() => setSheetName('view')}
          />
        )}
        {canEdit && (
          <ListRow
            icon={Plus}
            title={ownWarnings.length > 0 ? 'Edit your warnings' : 'Add content warnings'}
            onPress={() => requireLinkedAccount('add content warnings', () => setSheetName('edit'))}
          />
        )}
      </ListGroup>
      <Sheet
        isOpen={sheetName === 'view'}
        title="Content warnings"
        subtitle="From readers who finished the book. There may be others."
        onClose={closeSheet}
      >
        {warningCounts.map(({ warning, count }) => (
          <ListRow
            key={warning}
            title={CONTENT_WARNING_LABELS[warning]}
            trailing={
              <Text variant="caption" color="muted">
                {formatCount(count, 'reader')}
              </Text>
            }
          />
        ))}
      </Sheet>
      {sheetName === 'edit' && (
        <ContentWarningSheet bookId={bookId} ownWarnings={ownWarnings} onClose={closeSheet} />
      )}
    </>
  );
}
