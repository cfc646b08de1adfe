export { setClubBook, setClubSchedule } from './clubBooks';
export { onClubDeleted, onClubMemberDeleted } from './clubLifecycle';
export { closeClubPoll, setClubVote, startClubPoll, suggestClubBook } from './clubPolls';
export { createClub } from './createClub';
export { getClubInvitation, previewInvitation, requestToJoinClub } from './invitations';
export { acceptJoinRequest, deleteClub, removeClubMember, transferClub } from './manageMembers';
export { setClubSharing } from './memberProgress';
