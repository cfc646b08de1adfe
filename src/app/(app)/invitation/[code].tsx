export { InvitationScreen as default } from '@/features/clubs/screens/InvitationScreen';
