export { BookSearchScreen as default } from '@/features/book-search/screens/BookSearchScreen';
