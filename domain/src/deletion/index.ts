export * from './deletedReader';
export * from './deletionRequest';
