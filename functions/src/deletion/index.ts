export { finishDeletionsOnSchedule, onDeletionRequested } from './deletionJobs';
export { requestDeletion } from './startDeletion';
