export { cancelEvent } from './cancelEvent';
export { checkInAttendee, undoCheckIn } from './checkIn';
export { createEvent } from './createEvent';
export { endEvent } from './endEvent';
export { endEventsOnSchedule, mailEventNoticesOnSchedule } from './eventSchedules';
export { joinEvent } from './reserveSeat';
export { leaveEvent } from './leaveEvent';
export { removeAttendee } from './removeAttendee';
export { updateEvent } from './applyEventUpdate';
