import { type ListEntry, maskBook } from '@inkgrove/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { EntryProgress } from '@/features/reading-list/components/EntryProgress';

import { BookSummary } from './BookSummary';

export const SharedEntryCard = memo(function SharedEntryCard({
  entry,
}: {
  entry: ListEntry;
}): ReactElement {
  const book = maskBook(entry.book);

  return (
    <Card className="gap-3">
      <BookSummary ownerId={entry.userId} source={entry}>
        <View>
          <Text variant="headline" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {book.author}
          </Text>
        </View>
        {entry.status !== 'want' && (
          <View className="mb-1">
            <EntryProgress entry={{ ...entry, book }} />
          </View>
        )}
      </BookSummary>
    </Card>
  );
});
