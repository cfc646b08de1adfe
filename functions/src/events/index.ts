export { cancelEvent } from './cancelEvent';
export { checkInAttendee } from './checkInAttendee';
export { createEvent } from './createEvent';
export { endEventsOnSchedule } from './endEventsOnSchedule';
export { joinEvent } from './joinEvent';
export { leaveEvent } from './leaveEvent';
export { removeAttendee } from './removeAttendee';
export { updateEvent } from './updateEvent';
