export { StartClubScreen as default } from '@/features/clubs/screens/StartClubScreen';
