import { onSchedule } from 'firebase-functions/scheduler';

import { endDueEvents } from './endDueEvents';

export const endEventsOnSchedule = onSchedule(
  { schedule: 'every 5 minutes', timeoutSeconds: 280 },
  () => endDueEvents(Date.now()),
);
