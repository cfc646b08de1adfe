export { SuggestedReadersScreen as default } from '@/features/social/screens/SuggestedReadersScreen';
