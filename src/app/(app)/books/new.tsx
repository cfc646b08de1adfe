export { AddCustomBookScreen as default } from '@/features/book-search/screens/AddCustomBookScreen';
