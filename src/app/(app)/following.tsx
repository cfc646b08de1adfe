export { FollowingScreen as default } from '@/features/social/screens/FollowingScreen';
