import { createMessageFields, getGenreRoomId, HOUR_MS } from '@inkgrove/domain';

import { getMessageCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { submitReport } from '../../functions/src/moderation/submitReport';
import { getReaderId } from './readers';
import { writeDocuments } from './writeDocuments';

/** Gives the moderator an auto-hidden message and a report about its author. */
export async function seedReports(now: number): Promise<void> {
  const author = await requireUser(getReaderId('robin'));
  const target = {
    type: 'message',
    id: 'reported-message',
    roomId: getGenreRoomId('fantasy'),
  } as const;
  const { id, roomId } = target;
  const body = 'Free e-books, every title, follow the link on my page';
  const fields = createMessageFields(
    { id, roomId, body, replyToId: null, progressPercent: null },
    author,
  );
  const message = { ...fields, id, sentAt: now - HOUR_MS };
  await writeDocuments(getMessageCollection(roomId), [message]);

  await submitReport({ target, reason: 'spam', note: '' }, getReaderId('theo'));
  await submitReport({ target, reason: 'spam', note: '' }, getReaderId('kenji'));
  await submitReport(
    { target, reason: 'spam', note: 'Looks like a piracy site.' },
    getReaderId('priya'),
  );
  await submitReport(
    {
      target: { type: 'user', id: author.id },
      reason: 'other',
      note: 'Keeps asking people to move to another app.',
    },
    getReaderId('ines'),
  );
}
