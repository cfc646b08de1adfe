export * from './readingGoal';
export * from './readingStatistics';
export * from './yearBreakdown';
export * from './yearReview';
