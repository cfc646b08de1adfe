export { onMessageCreated } from './processNewMessage';
export { onReactionWritten } from './updateReactionCount';
