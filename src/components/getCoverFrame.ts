import { COVER_VIEW_BOX } from './cover/coverShapes';

interface CoverFrame {
  width: number;
  height: number;
  borderRadius: number;
}

/** Returns the style that gives generated covers, photos and genre tiles the same outline. */
export function getCoverFrame(width: number): CoverFrame {
  return {
    width,
    height: (width * COVER_VIEW_BOX.height) / COVER_VIEW_BOX.width,
    borderRadius: Math.round(3 + width * 0.055),
  };
}
