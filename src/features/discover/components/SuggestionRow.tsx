import type { BookSuggestion } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { BookResultRow } from '@/features/book-search/components/BookResultRow';

interface SuggestionRowProps {
  suggestion: BookSuggestion;
  onDismiss: () => void;
}

export function SuggestionRow({ suggestion, onDismiss }: SuggestionRowProps): ReactElement {
  return (
    <View className="mb-2.5 rounded-card border border-border bg-surface px-4 pt-2">
      <BookResultRow book={suggestion.book} />
      <View className="flex-row items-center gap-2">
        <Text variant="caption" color="secondary" numberOfLines={3} className="flex-1 py-2">
          {suggestion.reason}
        </Text>
        <Button
          label="Not for me"
          aria-label={`Dismiss ${suggestion.book.title}`}
          variant="text"
          size="medium"
          className="-mr-3"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}
