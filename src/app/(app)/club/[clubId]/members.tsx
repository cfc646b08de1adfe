export { ClubMembersScreen as default } from '@/features/clubs/screens/ClubMembersScreen';
