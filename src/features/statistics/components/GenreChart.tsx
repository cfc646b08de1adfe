import { GENRE_LABELS, type YearStatistics } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GENRE_APPEARANCES } from '@/components/genreAppearances';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

export function GenreChart({ genres }: Pick<YearStatistics, 'genres'>): ReactElement {
  const maxCount = Math.max(...genres.map(({ bookCount }) => bookCount));

  return (
    <Card className="gap-3">
      <Text role="heading" variant="overline" color="muted">
        Genres
      </Text>
      {genres.map(({ genre, bookCount }) => (
        <View key={genre ?? 'none'} accessible className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <Text variant="label" className="flex-1">
              {genre ? GENRE_LABELS[genre] : 'No genre'}
            </Text>
            <Text variant="caption" color="muted">
              {formatCount(bookCount, 'book')}
            </Text>
          </View>
          <View className="h-1.5 flex-row rounded-full bg-text/10">
            <View
              className="rounded-full"
              style={{
                width: `${(bookCount * 100) / maxCount}%`,
                backgroundColor: genre ? GENRE_APPEARANCES[genre].palette.accent : colors.textMuted,
              }}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}
