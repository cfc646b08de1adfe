export { RoomsScreen as default } from '@/features/home/screens/RoomsScreen';
