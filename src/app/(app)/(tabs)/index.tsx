export { RoomsScreen as default } from '@/features/rooms/screens/RoomsScreen';
