import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { getCoverFrame } from '@/components/getCoverFrame';
import { useSvgId } from '@/components/useSvgId';
import { colors } from '@/theme/colors';
import type { CoverPalette } from '@/theme/coverPalettes';

import { COVER_PATTERNS } from './coverPatterns';
import { COVER_VIEW_BOX, type CoverShape } from './coverShapes';
import { CoverText, VolumeBadge } from './CoverText';
import { COVER_ORNAMENTS } from './coverVariations';
import { type CoverDesign, getDesignPalette } from './getCoverDesign';

export interface CoverContent extends CoverDesign {
  title?: string;
  author?: string;
}

interface CoverArtworkProps extends CoverContent {
  width: number;
  borderRadius?: number;
}

const SPINE_WIDTH = 4;

function renderShapes(shapes: CoverShape[], palette: CoverPalette): ReactElement[] {
  return shapes.map(({ path, tone, opacity, strokeWidth }, index) =>
    strokeWidth === undefined ? (
      <Path key={index} d={path} fill={palette[tone]} fillOpacity={opacity} />
    ) : (
      <Path
        key={index}
        d={path}
        fill="none"
        stroke={palette[tone]}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ),
  );
}

export function CoverArtwork({
  view,
  ornamentName = 'none',
  volumeNumber = null,
  title,
  author = '',
  width,
  borderRadius,
  ...design
}: CoverArtworkProps): ReactElement {
  const gradientId = useSvgId();
  const palette = getDesignPalette(design);
  const frame = getCoverFrame(width);

  return (
    <View
      aria-hidden
      className="pointer-events-none overflow-hidden"
      style={{ ...frame, borderRadius: borderRadius ?? frame.borderRadius }}
    >
      <Svg
        width="100%"
        height="100%"
        preserveAspectRatio="none"
        viewBox={`0 0 ${COVER_VIEW_BOX.width} ${COVER_VIEW_BOX.height}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.25} stopColor={palette.base} />
            <Stop offset={1} stopColor={palette.shade} />
          </LinearGradient>
        </Defs>
        <Rect {...COVER_VIEW_BOX} fill={`url(#${gradientId})`} />
        <G transform={view}>{renderShapes(COVER_PATTERNS[design.patternName], palette)}</G>
        {renderShapes(COVER_ORNAMENTS[ornamentName], palette)}
        <Rect
          width={SPINE_WIDTH}
          height={COVER_VIEW_BOX.height}
          fill={colors.scrim}
          fillOpacity={0.28}
        />
        <Rect
          x={SPINE_WIDTH}
          width={0.8}
          height={COVER_VIEW_BOX.height}
          fill={colors.text}
          fillOpacity={0.1}
        />
      </Svg>
      {title ? (
        <CoverText title={title} author={author} color={palette.text} width={width} />
      ) : null}
      {volumeNumber !== null && (
        <VolumeBadge number={volumeNumber} palette={palette} width={width} />
      )}
    </View>
  );
}
