import { onSchedule } from 'firebase-functions/scheduler';

import { smtpPassword } from '../mail/parameters';
import { endDueEvents } from './endDueEvents';
import { mailEventNotices } from './mailEventNotices';

// The timeout is shorter than the interval, so that two runs rarely overlap.
const SCHEDULE_OPTIONS = { schedule: 'every 5 minutes', timeoutSeconds: 280 };

export const endEventsOnSchedule = onSchedule(SCHEDULE_OPTIONS, () => endDueEvents(Date.now()));

export const mailEventNoticesOnSchedule = onSchedule(
  { ...SCHEDULE_OPTIONS, secrets: [smtpPassword] },
  () => mailEventNotices(Date.now()),
);
