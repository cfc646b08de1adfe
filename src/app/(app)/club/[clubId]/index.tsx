export { ClubHomeScreen as default } from '@/features/clubs/screens/ClubHomeScreen';
