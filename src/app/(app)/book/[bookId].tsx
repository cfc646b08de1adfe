export { BookDetailScreen as default } from '@/features/book-detail/screens/BookDetailScreen';
