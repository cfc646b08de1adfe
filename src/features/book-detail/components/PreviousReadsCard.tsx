import { type ListEntry, MAX_RATING } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ReadingDatesSheet } from '@/features/reading-list/components/ReadingDatesSheet';
import { describeReadingDates } from '@/features/reading-list/describeEntry';

export function PreviousReadsCard({ entry }: { entry: ListEntry }): ReactElement | null {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  if (entry.previousReads.length === 0) {
    return null;
  }
  return (
    <>
      <ListGroup title="Earlier reads">
        {entry.previousReads.map((read, index) => (
          <ListRow
            key={index}
            icon={BookCheck}
            title={describeReadingDates(read)}
            subtitle={read.rating === undefined ? null : `Rated ${read.rating} of ${MAX_RATING}`}
            accessibilityHint="Corrects or deletes this read"
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListGroup>
      {editedIndex !== null && (
        <ReadingDatesSheet
          entry={entry}
          readIndex={editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
