import type { ListEntry } from '@inkgrove/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { EntryProgress } from '@/features/reading-list/components/EntryProgress';
import { useSession } from '@/lib/session/useSession';

import { BookSummary } from './BookSummary';
import { SharedReview } from './SharedReview';

export const SharedEntryCard = memo(function SharedEntryCard({
  entry,
}: {
  entry: ListEntry;
}): ReactElement {
  const isOwnEntry = entry.userId === useSession().uid;

  return (
    <Card className="gap-3">
      <BookSummary book={entry.book} hasActions={!isOwnEntry}>
        <View>
          <Text variant="headline" numberOfLines={3}>
            {entry.book.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {entry.book.author}
          </Text>
        </View>
        {entry.status !== 'want' && (
          <View className="mb-1">
            <EntryProgress entry={entry} />
          </View>
        )}
      </BookSummary>
      <SharedReview authorId={entry.userId} source={entry} />
    </Card>
  );
});
