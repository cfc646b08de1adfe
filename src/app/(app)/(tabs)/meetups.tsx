export { MeetupsScreen as default } from '@/features/events/screens/MeetupsScreen';
