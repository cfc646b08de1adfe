type Point = [x: number, y: number];

/** Returns the point `distance` from `from` towards `to`, but not past the middle. */
function stepTowards(from: Point, to: Point, distance: number): string {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const fraction = Math.min(0.5, distance / Math.hypot(deltaX, deltaY));
  return `${Math.round(from[0] + deltaX * fraction)} ${Math.round(from[1] + deltaY * fraction)}`;
}

/** Returns SVG path data for a line, or for a ring when its first and last points are equal. */
export function formatPathData(points: Point[], cornerRadius: number): string {
  const isRing = points.length > 2 && String(points[0]) === String(points.at(-1));
  const corners = isRing ? points.slice(0, -1) : points;
  const segments = corners.map((corner, index) => {
    const previous = isRing ? corners.at(index - 1) : corners[index - 1];
    const next = corners[isRing ? (index + 1) % corners.length : index + 1];
    if (!previous || !next || cornerRadius === 0) return corner.join(' ');
    return `${stepTowards(corner, previous, cornerRadius)}Q${corner.join(' ')} ${stepTowards(corner, next, cornerRadius)}`;
  });
  return `M${segments.join('L')}${isRing ? 'Z' : ''}`;
}
