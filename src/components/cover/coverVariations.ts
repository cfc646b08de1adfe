import { type CoverShape, drawStar, fillPath, strokePath } from './coverShapes';

/** SVG transforms of a pattern. An enlarged one is anchored at y = 70, so it stays below the text. */
export const COVER_VIEWS = [
  'matrix(1 0 0 1 0 0)',
  'matrix(-1.3 0 0 1.3 130 -21)',
  'matrix(-1 0 0 1 100 0)',
  'matrix(1.3 0 0 1.3 -30 -21)',
] as const;
export type CoverView = (typeof COVER_VIEWS)[number];

/** Drawn over the pattern, in the margins that the text leaves free. */
export const COVER_ORNAMENTS = {
  none: [],
  frame: [strokePath('text', 'M8.5 4.5H95.5V145.5H8.5Z', 0.7, 0.55)],
  band: [fillPath('accent', 'M0 0H100V5H0Z')],
  edge: [fillPath('accent', 'M96 0H100V150H96Z', 0.9)],
  stars: [
    fillPath('text', drawStar(93, 7, 3.4) + drawStar(85, 4.5, 1.8) + drawStar(96, 16, 1.6), 0.8),
  ],
} satisfies Record<string, CoverShape[]>;
export type CoverOrnamentName = keyof typeof COVER_ORNAMENTS;
