export { createBookRoom } from './createBookRoom';
export { onRoomBookUpdated } from './syncBookRoom';
export { onRoomMemberWritten } from './syncRoomMembership';
