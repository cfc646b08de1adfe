export { onBlockCreated, onBlockDeleted } from './applyBlock';
export { onFeedJobWritten } from './fanOutActivity';
export { acceptFollowRequest, onFollowRequestCreated, removeFollower } from './followers';
export { getCommonBooks } from './getCommonBooks';
export { hideHostOnEventCreated } from './hiddenHosts';
export { onFollowWritten } from './syncFollow';
export { suggestReaders } from './suggestReaders';
