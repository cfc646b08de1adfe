export { createBookRoom } from './createBookRoom';
export { joinRoom } from './joinRoom';
export { onRoomMemberCreated, onRoomMemberDeleted } from './syncRoomMembership';
