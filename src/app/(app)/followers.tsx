export { FollowersScreen as default } from '@/features/social/screens/FollowersScreen';
