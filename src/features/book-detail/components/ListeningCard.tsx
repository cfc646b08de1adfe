import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { EntryProgress } from '@/features/reading-list/components/EntryProgress';
import { ListeningSheet } from '@/features/reading-list/components/ListeningSheet';
import { useMarksOfBook } from '@/features/reading-list/hooks/useBookMarks';

import type { EntrySectionProps } from '../EntrySectionProps';

export function ListeningCard({ entry, onOpenSheet }: EntrySectionProps): ReactElement {
  const marks = useMarksOfBook(entry.bookId);
  const [isEditing, setIsEditing] = useState(false);

  function handleSaved({ isMarkedRead }: { isMarkedRead: boolean }): void {
    setIsEditing(false);
    if (isMarkedRead) {
      onOpenSheet('review');
    }
  }

  return (
    <Card className="gap-3">
      <Text variant="overline" color="muted">
        Your progress
      </Text>
      <EntryProgress entry={entry} marks={marks} />
      <Button
        label="Update progress"
        variant="white"
        size="medium"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ListeningSheet entry={entry} onSaved={handleSaved} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
