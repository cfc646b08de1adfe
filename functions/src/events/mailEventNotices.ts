import {
  createWebLink,
  type EventSummary,
  formatEventLocation,
  formatZonedEventStart,
  type Notification,
  notificationSchema,
} from '@inkgrove/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { firestore } from '../lib/admin';
import { iteratePages } from '../lib/batches';
import { getCollection, parseSnapshot, readDocument } from '../lib/documents';
import { findUser } from '../lib/users';
import type { MailContent } from '../mail/renderMail';
import { sendMailToUser } from '../mail/sendMail';
import { getWebUrl } from '../web/parameters';

function createMailContent(notice: Notification, event: EventSummary): MailContent {
  const title = notice.subjectTitle ?? 'A meetup you joined';
  const start = formatZonedEventStart(event);
  const footer =
    'You get this because you joined the meetup. To stop these e-mails, turn off Notifications in Inkgrove’s settings.';
  if (notice.type === 'event_cancelled') {
    return {
      subject: `Cancelled: ${title}`,
      heading: 'This meetup is cancelled',
      paragraphs: [title, `It was planned for ${start}.`],
      footer,
    };
  }
  return {
    subject: `Moved: ${title}`,
    heading: 'This meetup has moved',
    paragraphs: [title, `When: ${start}`, `Where: ${formatEventLocation(event)}`],
    link: { label: 'Open the meetup', url: createWebLink(getWebUrl(), 'meetup', notice.subjectId) },
    footer,
  };
}

async function mailNotice(document: QueryDocumentSnapshot, now: number): Promise<void> {
  const notice = parseSnapshot(document, notificationSchema);
  const { eventSummary, userId } = notice;
  const user = await findUser(userId);
  if (user?.notificationsEnabled && eventSummary !== null && eventSummary.endsAt > now) {
    await sendMailToUser(userId, createMailContent(notice, eventSummary));
  }

  await firestore.runTransaction(async (transaction) => {
    // A notice that a later edit has replaced in the meantime is mailed by the next run.
    const storedNotice = await readDocument(document.ref, notificationSchema, transaction);
    if (storedNotice?.createdAt === notice.createdAt) {
      transaction.update(document.ref, { isMailPending: false });
    }
  });
}

/** Mails each pending notice. A failed one is logged, and retried until its event has ended. */
export async function mailEventNotices(now: number): Promise<void> {
  const pendingNotices = getCollection('notifications').where('isMailPending', '==', true);
  for await (const documents of iteratePages(pendingNotices)) {
    for (const document of documents) {
      await mailNotice(document, now).catch((error: unknown) => {
        logger.error(`mailEventNotices failed for notification ${document.id}`, error);
      });
    }
  }
}
