import {
  type Book,
  GENRE_LABELS,
  isHiddenBook,
  type ListEntry,
  NO_BREAK_SPACE,
} from '@inkgrove/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getCoverFrame } from '@/components/getCoverFrame';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { EntryCover } from '@/features/books/components/EntryCover';
import { describeSeries, formatBookYear } from '@/features/books/describeBook';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';
import { shadows } from '@/theme/layout';

import { openAuthor, openSeries } from '../navigation';

export const HERO_COVER_WIDTH = 112;
const COMPACT_COVER_WIDTH = 88;
const MAX_HEADING_TITLE_LENGTH = 40;
/** Brings a line of text up to a touch target of 44 points, away from the other link. */
const SERIES_HIT_SLOP = { top: 20, bottom: 10 };
const AUTHOR_HIT_SLOP = { top: 10, bottom: 14 };

interface BookHeroProps {
  book: Book;
  /** Gives the page count and photo of the reader's edition. Null when the book is not listed. */
  entry: ListEntry | null;
  /** A last line, for the community's rating. */
  children?: ReactNode;
}

/** Returns "Fantasy · 2023 · 623 pages", without what is unknown. */
function describeFacts({ genre, year }: Book, totalPages: number | null): string {
  return [
    genre && GENRE_LABELS[genre],
    year === null ? null : formatBookYear(year),
    totalPages === null ? null : formatCount(totalPages, 'page').replace(' ', NO_BREAK_SPACE),
  ]
    .filter((fact) => fact !== null)
    .join(' · ');
}

function selectTitleVariant(title: string, isCompact: boolean): 'heading' | 'section' | 'headline' {
  if (title.length > MAX_HEADING_TITLE_LENGTH) {
    return 'headline';
  }
  return isCompact ? 'section' : 'heading';
}

export function BookHero({ book, entry, children }: BookHeroProps): ReactElement {
  const { title, author, series } = book;
  const isCompact = useIsCompactLayout();
  const coverWidth = isCompact ? COMPACT_COVER_WIDTH : HERO_COVER_WIDTH;
  const facts = describeFacts(book, (entry ?? book).totalPages);
  const hasAuthorPage = !isHiddenBook(book);

  return (
    <View className="flex-row gap-4 pb-1 pt-1">
      <View style={[getCoverFrame(coverWidth), { boxShadow: shadows.raised }]}>
        <EntryCover entry={entry ?? { book, ownCoverId: null }} width={coverWidth} />
      </View>
      <View className="flex-1 justify-end gap-1">
        {series !== null && (
          <PressableScale
            role="link"
            hitSlop={SERIES_HIT_SLOP}
            onPress={() => openSeries({ name: series.name, author })}
          >
            <Text variant="overline" color="warning">
              {describeSeries(series)}
            </Text>
          </PressableScale>
        )}
        <Text role="heading" variant={selectTitleVariant(title, isCompact)}>
          {title}
        </Text>
        <PressableScale
          role="link"
          hitSlop={AUTHOR_HIT_SLOP}
          disabled={!hasAuthorPage}
          className="flex-row items-center gap-0.5"
          onPress={() => openAuthor(author)}
        >
          <Text color="secondary" className="shrink">
            {author}
          </Text>
          {hasAuthorPage && <ChevronRight size={16} color={colors.textMuted} />}
        </PressableScale>
        {facts !== '' && (
          <Text variant="caption" color="muted">
            {facts}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
