/** The signed-in user's relation to an event. */
export type EventRole = 'host' | 'attendee' | 'waitlisted' | 'visitor';

interface RoleFlags {
  isHost: boolean;
  isAttendee: boolean;
  isWaitlisted: boolean;
}

export function getEventRole({ isHost, isAttendee, isWaitlisted }: RoleFlags): EventRole {
  if (isHost) {
    return 'host';
  }
  if (isAttendee) {
    return 'attendee';
  }
  return isWaitlisted ? 'waitlisted' : 'visitor';
}
