export { MissingDetailsScreen as default } from '@/features/statistics/screens/MissingDetailsScreen';
