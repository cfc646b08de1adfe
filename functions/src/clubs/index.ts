export { setClubBook, setClubSchedule } from './clubBooks';
export { onClubMemberDeleted, onClubWritten } from './clubLifecycle';
export { closeClubPoll, startClubPoll, suggestClubBook } from './clubPolls';
export { createClub } from './createClub';
export { getClubInvitation, previewInvitation, requestToJoinClub } from './invitations';
export { acceptJoinRequest, deleteClub, removeClubMember, transferClub } from './manageMembers';
export { setClubSharing } from './memberProgress';
