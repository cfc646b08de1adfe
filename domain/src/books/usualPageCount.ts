/** Returns the most frequent value. Of equally frequent ones it returns the lower median. */
export function selectUsualPageCount(pageCounts: number[]): number | null {
  const frequencies = new Map<number, number>();
  for (const pageCount of pageCounts) {
    frequencies.set(pageCount, (frequencies.get(pageCount) ?? 0) + 1);
  }
  const maxFrequency = Math.max(...frequencies.values());
  const modes = [...frequencies.keys()]
    .filter((pageCount) => frequencies.get(pageCount) === maxFrequency)
    .sort((first, second) => first - second);
  return modes[Math.floor((modes.length - 1) / 2)] ?? null;
}
