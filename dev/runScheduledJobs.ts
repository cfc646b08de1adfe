// The Functions emulator never fires `onSchedule`, so `npm run dev` runs the jobs from here.
import './emulators/environment';

import { setTimeout as delay } from 'node:timers/promises';

import { SECOND_MS } from '@inkgrove/domain';

import { processPendingDeletionRequests } from '../functions/src/deletion/processDeletionRequests';
import { endDueEvents } from '../functions/src/events/endDueEvents';
import { mailEventNotices } from '../functions/src/events/mailEventNotices';
import { recountLargeRooms } from '../functions/src/rooms/recountLargeRooms';

const RUN_INTERVAL_MS = 30 * SECOND_MS;

const SCHEDULED_JOBS: ((now: number) => Promise<unknown>)[] = [
  endDueEvents,
  mailEventNotices,
  processPendingDeletionRequests,
  recountLargeRooms,
];

async function runScheduledJobs(): Promise<never> {
  for (;;) {
    for (const runJob of SCHEDULED_JOBS) {
      await runJob(Date.now()).catch((error: unknown) => {
        console.error(`Scheduled job ${runJob.name} failed:`, error);
      });
    }
    await delay(RUN_INTERVAL_MS);
  }
}

void runScheduledJobs();
