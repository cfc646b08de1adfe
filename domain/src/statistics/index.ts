export * from './readingGoal';
export * from './readingStatistics';
