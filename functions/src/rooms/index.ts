export { createBookRoom } from './createBookRoom';
export { onRoomMemberWritten } from './syncRoomMembership';
