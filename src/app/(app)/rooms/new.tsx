export { NewBookRoomScreen as default } from '@/features/rooms/screens/NewBookRoomScreen';
