export { FollowRequestsScreen as default } from '@/features/social/screens/FollowRequestsScreen';
