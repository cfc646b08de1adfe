export { SeriesScreen as default } from '@/features/book-detail/screens/SeriesScreen';
