export { BookReviewsScreen as default } from '@/features/reviews/screens/BookReviewsScreen';
