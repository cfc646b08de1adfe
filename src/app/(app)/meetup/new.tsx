export { CreateEventScreen as default } from '@/features/events/screens/CreateEventScreen';
