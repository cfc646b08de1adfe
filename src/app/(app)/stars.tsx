export { StarHistoryScreen as default } from '@/features/profile/screens/StarHistoryScreen';
