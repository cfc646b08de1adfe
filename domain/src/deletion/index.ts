export * from './deletedReader';
