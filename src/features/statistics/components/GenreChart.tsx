import { GENRE_LABELS, type YearStatistics } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GENRE_APPEARANCES } from '@/components/genreAppearances';
import { colors } from '@/theme/colors';

import { TallyChart } from './TallyChart';

export function GenreChart({ genres }: Pick<YearStatistics, 'genres'>): ReactElement {
  const rows = genres.map(({ genre, bookCount }) => ({
    key: genre ? GENRE_LABELS[genre] : 'No genre',
    count: bookCount,
    color: genre ? GENRE_APPEARANCES[genre].palette.accent : colors.textMuted,
  }));
  return <TallyChart title="Genres" rows={rows} />;
}
