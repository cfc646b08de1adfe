export { EditBookScreen as default } from '@/features/book-detail/screens/EditBookScreen';
