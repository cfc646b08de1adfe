export * from './readingGoal';
export * from './readingStatistics';
export * from './tallies';
export * from './yearReview';
