import type { CoverPalette } from '@/theme/coverPalettes';

/** Covers are drawn in a view box of this size. Patterns stay below y = 70. */
export const COVER_VIEW_BOX = { width: 100, height: 150 } as const;

export interface CoverShape {
  path: string;
  tone: keyof CoverPalette;
  opacity: number;
  /** When defined, the path is stroked instead of filled. */
  strokeWidth?: number;
}

export function fillPath(tone: CoverShape['tone'], path: string, opacity = 1): CoverShape {
  return { tone, path, opacity };
}

export function strokePath(
  tone: CoverShape['tone'],
  path: string,
  strokeWidth: number,
  opacity = 1,
): CoverShape {
  return { tone, path, strokeWidth, opacity };
}

export function drawCircle(x: number, y: number, radius: number): string {
  return drawEllipse(x, y, radius, radius, 0);
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  degrees: number,
): string {
  const start = getPolarPoint(x, y, radiusX, degrees);
  const end = getPolarPoint(x, y, -radiusX, degrees);
  const arc = `A${radiusX} ${radiusY} ${degrees} 0 1`;
  return `M${start}${arc} ${end}${arc} ${start}Z`;
}

/** A four-pointed star. */
export function drawStar(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}Z`;
}

/** A pointed leaf that starts at (x, y). */
export function drawLeaf(x: number, y: number, length: number, degrees: number): string {
  const arc = `A${length * 0.75} ${length * 0.75} 0 0 1`;
  return `M${x} ${y}${arc} ${getPolarPoint(x, y, length, degrees)}${arc} ${x} ${y}Z`;
}

/** Returns "x y" at `distance` from the origin; 0 degrees points right and -90 points up. */
export function getPolarPoint(x: number, y: number, distance: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(x + distance * Math.cos(radians)).toFixed(3)} ${(y + distance * Math.sin(radians)).toFixed(3)}`;
}

/** Joins repeated subpaths into one path, so that a repeat costs a single native view. */
export function repeatPath(count: number, drawSubpath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawSubpath(index)).join('');
}
