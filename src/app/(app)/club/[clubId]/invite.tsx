export { ClubInviteScreen as default } from '@/features/clubs/screens/ClubInviteScreen';
