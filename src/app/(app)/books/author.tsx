export { AuthorScreen as default } from '@/features/book-detail/screens/AuthorScreen';
