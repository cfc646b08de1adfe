export { EditEventScreen as default } from '@/features/events/screens/EditEventScreen';
