export { ReadersScreen as default } from '@/features/social/screens/ReadersScreen';
