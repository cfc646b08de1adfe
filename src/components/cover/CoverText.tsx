import type { ReactElement } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import type { CoverPalette } from '@/theme/coverPalettes';
import { fontFamilies } from '@/theme/fontFamilies';

import { COVER_VIEW_BOX } from './coverShapes';
import { fitText, LINE_HEIGHT_RATIO, type TextBox } from './fitText';

// Boxes and offsets are in view box units.
const TITLE_BOX: TextBox = { width: 81, height: 47, maxFontSize: 18, minFontSize: 5 };
const AUTHOR_BOX: TextBox = { width: 78, height: 10.5, maxFontSize: 6.5, minFontSize: 4.5 };
const TEXT_OFFSET = { left: 12, top: 11, gap: 4 };
const BADGE = { size: 21, margin: 7, padding: 4, fontSize: 13 };

/** Below this cover width the author would be too small to read. */
const MIN_WIDTH_WITH_AUTHOR = 64;

/** Fraunces has Latin glyphs only. */
const NON_LATIN_PATTERN = /[\u0370-\u1dbf\u1f00-\u1fff\u2e80-\ud7ff]/;

interface CoverTextProps {
  title: string;
  author: string;
  color: string;
  width: number;
}

export function CoverText({ title, author, color, width }: CoverTextProps): ReactElement {
  const scale = width / COVER_VIEW_BOX.width;

  function renderText(text: string, box: TextBox, style: TextStyle): ReactElement {
    const { lines, fontSize } = fitText(text, box);
    return (
      <Text
        allowFontScaling={false}
        style={{
          ...style,
          color,
          fontSize: fontSize * scale,
          lineHeight: fontSize * scale * LINE_HEIGHT_RATIO,
        }}
      >
        {lines.join('\n')}
      </Text>
    );
  }

  return (
    // Wider than the cover, so that the platform never wraps a line a second time.
    <View
      className="absolute items-start"
      style={{
        left: TEXT_OFFSET.left * scale,
        top: TEXT_OFFSET.top * scale,
        gap: TEXT_OFFSET.gap * scale,
        width: width * 2,
      }}
    >
      {renderText(title, TITLE_BOX, {
        fontFamily: NON_LATIN_PATTERN.test(title) ? fontFamilies.interBold : fontFamilies.cover,
      })}
      {width >= MIN_WIDTH_WITH_AUTHOR &&
        renderText(author.toUpperCase(), AUTHOR_BOX, {
          fontFamily: fontFamilies.interSemibold,
          letterSpacing: 0.3 * scale,
          opacity: 0.85,
        })}
    </View>
  );
}

interface VolumeBadgeProps {
  number: number;
  palette: CoverPalette;
  /** Of the cover. */
  width: number;
}

export function VolumeBadge({ number, palette, width }: VolumeBadgeProps): ReactElement {
  const scale = width / COVER_VIEW_BOX.width;
  return (
    <View
      className="absolute items-center justify-center rounded-full"
      style={{
        right: BADGE.margin * scale,
        bottom: BADGE.margin * scale,
        minWidth: BADGE.size * scale,
        height: BADGE.size * scale,
        paddingHorizontal: BADGE.padding * scale,
        backgroundColor: palette.base,
      }}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: palette.text,
          fontFamily: fontFamilies.cover,
          fontSize: BADGE.fontSize * scale,
        }}
      >
        {number}
      </Text>
    </View>
  );
}
