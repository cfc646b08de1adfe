/** The stars at which levels 1 to 6 begin. */
export const LEVEL_THRESHOLDS = [0, 50, 150, 400, 1000, 2500] as const;

interface LevelProgress {
  level: number;
  /** Null at the highest level. */
  starsToNextLevel: number | null;
  percent: number;
}

export function calculateLevel(stars: number): number {
  if (stars < 0) {
    throw new RangeError(`stars must not be negative, got ${stars}`);
  }
  return LEVEL_THRESHOLDS.filter((threshold) => stars >= threshold).length;
}

export function calculateLevelProgress(stars: number): LevelProgress {
  const level = calculateLevel(stars);
  const [currentThreshold, nextThreshold] = LEVEL_THRESHOLDS.slice(level - 1);
  if (currentThreshold === undefined || nextThreshold === undefined) {
    return { level, starsToNextLevel: null, percent: 100 };
  }
  return {
    level,
    starsToNextLevel: nextThreshold - stars,
    percent: Math.floor(((stars - currentThreshold) * 100) / (nextThreshold - currentThreshold)),
  };
}
