export { GenreRoomsScreen as default } from '@/features/rooms/screens/GenreRoomsScreen';
