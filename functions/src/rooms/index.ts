export { createBookRoom } from './createBookRoom';
export { joinRoom } from './joinRoom';
export { recountLargeRoomsOnSchedule } from './recountLargeRooms';
export { onRoomMemberCreated, onRoomMemberDeleted } from './syncRoomMembership';
