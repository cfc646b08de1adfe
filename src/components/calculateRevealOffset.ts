export interface VerticalRange {
  top: number;
  height: number;
}

/** Space for a field's label above its input, and for its hint or error below. */
const FIELD_MARGIN = 32;

/**
 * Returns the scroll offset that reveals an input below the viewport, or null when no scroll is
 * needed. An input that is taller than the viewport is aligned by its top.
 */
export function calculateRevealOffset(
  input: VerticalRange,
  viewport: VerticalRange,
): number | null {
  const bottomAlignedOffset = input.top + input.height + FIELD_MARGIN - viewport.height;
  const offset = Math.min(bottomAlignedOffset, input.top - FIELD_MARGIN);
  return offset > viewport.top ? offset : null;
}
