import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { processDeletionRequest, processPendingDeletionRequests } from './processDeletionRequests';

export const onDeletionRequested = onDocumentCreated(
  { document: 'deletionRequests/{userId}', retry: true, timeoutSeconds: 540 },
  ({ params }) => processDeletionRequest(params.userId, Date.now()),
);

export const finishDeletionsOnSchedule = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800 },
  () => processPendingDeletionRequests(Date.now()),
);
