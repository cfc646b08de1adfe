export { ActiveBookRoomsScreen as default } from '@/features/rooms/screens/ActiveBookRoomsScreen';
