export { onBlockCreated } from './applyBlock';
export { publishOnListEntryWritten } from './publishListEntry';
export { onFollowWritten } from './syncFollow';
