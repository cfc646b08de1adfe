import { GENRE_LABELS, truncateText, type YearReview } from '@inkgrove/domain';
import type { ReactElement, Ref } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg, Text } from 'react-native-svg';

import { getCoverPalette } from '@/components/getCoverPalette';
import { useSvgId } from '@/components/useSvgId';
import { formatNumber } from '@/lib/formatNumbers';
import { colors, headerGradientColors } from '@/theme/colors';
import { fontFamilies } from '@/theme/fontFamilies';
import { logoPaths } from '@/theme/logoPaths';

const WIDTH = 360;
const FOOTER_HEIGHT = 62;
const FIGURE_OFFSETS = [0, 86, 216];
const MARGIN = 28;
const BOOK_LIST_TOP = 222;
const BOOK_ROW_HEIGHT = 43;
/** SVG text does not wrap. */
const MAX_LINE_LENGTH = 32;

// A program that draws the picture without the app's fonts takes the second family.
const BOLD = { fontFamily: `${fontFamilies.interExtrabold}, sans-serif` };
const REGULAR = { fontFamily: `${fontFamilies.interRegular}, sans-serif` };

interface YearReviewPictureProps {
  review: YearReview;
  width: number;
  ref: Ref<Svg>;
}

export function listReviewFigures(review: YearReview): { value: string; label: string }[] {
  return [
    { count: review.bookCount, label: review.bookCount === 1 ? 'book' : 'books' },
    { count: review.pageCount, label: 'pages' },
    { count: review.dayCount, label: review.dayCount === 1 ? 'reading day' : 'reading days' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, label }) => ({ value: formatNumber(count), label }));
}

/** All in SVG, which can draw itself into a PNG. */
export function YearReviewPicture({ review, width, ref }: YearReviewPictureProps): ReactElement {
  const gradientId = useSvgId();
  const footerTop = BOOK_LIST_TOP + review.favoriteBooks.length * BOOK_ROW_HEIGHT;
  const height = footerTop + FOOTER_HEIGHT;

  return (
    <Svg
      ref={ref}
      width={width}
      height={(width * height) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${height}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={headerGradientColors.emerald} />
          <Stop offset="0.7" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={height} fill={`url(#${gradientId})`} />
      <G transform={`translate(${MARGIN} 0)`}>
        <Text y={66} {...BOLD} fontSize={30} fill={colors.text}>
          {`My ${review.year} in books`}
        </Text>
        {review.topGenre && (
          <Text y={92} {...REGULAR} fontSize={14} fill={colors.ownMessageMuted}>
            {`Most read: ${GENRE_LABELS[review.topGenre]}`}
          </Text>
        )}
        {listReviewFigures(review).map(({ value, label }, index) => (
          <G key={label} transform={`translate(${FIGURE_OFFSETS[index]} 152)`}>
            <Text {...BOLD} fontSize={30} fill={colors.primaryText}>
              {value}
            </Text>
            <Text y={21} {...REGULAR} fontSize={13} fill={colors.textSecondary}>
              {label}
            </Text>
          </G>
        ))}
        {review.favoriteBooks.map((book, index) => (
          <G key={book.id} transform={`translate(0 ${BOOK_LIST_TOP + index * BOOK_ROW_HEIGHT})`}>
            <Rect y={-14} width={22} height={33} rx={3} fill={getCoverPalette(book).accent} />
            <Text x={34} {...BOLD} fontSize={14} fill={colors.text}>
              {truncateText(book.title, MAX_LINE_LENGTH)}
            </Text>
            <Text x={34} y={16} {...REGULAR} fontSize={12} fill={colors.textMuted}>
              {truncateText(book.author, MAX_LINE_LENGTH)}
            </Text>
          </G>
        ))}
        <G transform={`translate(0 ${footerTop + 12}) scale(0.24)`}>
          <Path d={logoPaths.book} fill={colors.primary} />
          <Path
            d={`${logoPaths.sprout} ${logoPaths.veins}`}
            fill={colors.primaryText}
            fillRule="evenodd"
          />
        </G>
        <Text x={32} y={footerTop + 30} {...BOLD} fontSize={16} fill={colors.primaryText}>
          Inkgrove
        </Text>
      </G>
    </Svg>
  );
}
