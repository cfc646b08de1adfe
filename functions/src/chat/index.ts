export { onMessageCreated } from './processNewMessage';
export { onMessageUpdated } from './replyNotifications';
export { onReactionWritten } from './updateReactionCount';
