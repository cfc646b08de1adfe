export { HandleScreen as default } from '@/features/profile/screens/HandleScreen';
