import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { formatCount } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { type FailedChange, useFailedChanges } from '../hooks/useFailedChanges';
import { reportOutcome } from '../hooks/useListActions';
import { AttentionRow } from './AttentionRow';
import { ReviewText } from './ReviewText';

/** The sheet is not virtualized. Later changes move up as these are retried or discarded. */
const MAX_SHOWN_CHANGES = 20;

export function FailedChangesNotice({ className }: { className: string }): ReactElement | null {
  const changes = useFailedChanges();
  return changes.length === 0 ? null : <FailedChanges changes={changes} className={className} />;
}

function FailedChanges({
  changes,
  className,
}: {
  changes: FailedChange[];
  className: string;
}): ReactElement {
  const { outbox } = useSession();
  const [isOpen, setIsOpen] = useState(false);

  function retryChanges(): void {
    const retries = changes.map(({ operation }) => outbox.retryFailedOperation(operation));
    void reportOutcome(Promise.all(retries));
  }

  return (
    <>
      <AttentionRow
        icon={CloudAlert}
        message={`${formatCount(changes.length, 'change')} couldn’t be synced`}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Not synced"
        subtitle="Kept on this device until you decide."
        footer={<Button label="Try again" onPress={retryChanges} />}
        onClose={() => setIsOpen(false)}
      >
        <View className="gap-3">
          {changes.slice(0, MAX_SHOWN_CHANGES).map((change) => (
            <FailedChangeCard key={change.operation.sequence} {...change} />
          ))}
        </View>
      </Sheet>
    </>
  );
}

function FailedChangeCard({ operation, reason, bookTitle, review }: FailedChange): ReactElement {
  const { outbox } = useSession();
  const isNewBook = operation.kind === 'custom_book';

  async function discardChange(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isNewBook ? 'Stop trying to share this book?' : 'Discard this change?',
      message: isNewBook
        ? 'It stays on your list, but other readers won’t find it in search.'
        : 'It exists only on this device, so this can’t be undone.',
      confirmLabel: isNewBook ? 'Stop trying' : 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportOutcome(outbox.discardFailedOperation(operation));
    }
  }

  return (
    <View className="gap-1.5 rounded-field border border-border bg-background p-3.5">
      <Text variant="headline" numberOfLines={2}>
        {bookTitle}
      </Text>
      <Text variant="caption" color="muted">
        {isNewBook
          ? 'On your list, but other readers can’t find it yet.'
          : 'Your change wasn’t saved.'}{' '}
        {ERROR_MESSAGES[reason]}
      </Text>
      {review !== null && <ReviewText review={review} hasSpoilers={false} />}
      <Button
        label={isNewBook ? 'Stop trying' : 'Discard'}
        aria-label={`${isNewBook ? 'Stop trying to share' : 'Discard the change to'} ${bookTitle}`}
        variant="dangerText"
        size="small"
        className="self-start px-0"
        onPress={() => void discardChange()}
      />
    </View>
  );
}
