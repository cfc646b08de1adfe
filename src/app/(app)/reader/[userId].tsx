export { PublicProfileScreen as default } from '@/features/social/screens/PublicProfileScreen';
