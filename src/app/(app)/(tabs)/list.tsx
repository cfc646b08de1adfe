export { MyListScreen as default } from '@/features/reading-list/screens/MyListScreen';
