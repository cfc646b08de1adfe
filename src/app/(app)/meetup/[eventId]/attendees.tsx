export { AttendeesScreen as default } from '@/features/events/screens/AttendeesScreen';
