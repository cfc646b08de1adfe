import { randomUUID } from 'node:crypto';

import {
  createMessageFields,
  type CreateReportRequest,
  getGenreRoomId,
  HOUR_MS,
} from '@inkgrove/domain';

import { getMessageCollection } from '../../functions/src/lib/documents';
import { requireUser } from '../../functions/src/lib/users';
import { submitReport } from '../../functions/src/moderation/submitReport';
import { getReaderId, type ReaderName } from './readers';
import { writeDocuments } from './writeDocuments';

function sendReport(
  reporterName: ReaderName,
  fields: Pick<CreateReportRequest, 'target' | 'reason'> & Partial<CreateReportRequest>,
): Promise<void> {
  const request = { note: '', sourceMessage: null, installationId: randomUUID(), ...fields };
  return submitReport(request, getReaderId(reporterName));
}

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
    { id, roomId, body, replyToId: null, bookId: null, progressPercent: null, isSpoiler: false },
    author,
  );
  const message = { ...fields, id, sentAt: now - HOUR_MS };
  await writeDocuments(getMessageCollection(roomId), [message]);

  await sendReport('theo', { target, reason: 'spam' });
  await sendReport('kenji', { target, reason: 'spam' });
  await sendReport('ines', {
    target: { type: 'user', id: author.id },
    reason: 'other',
    note: 'Keeps asking people to move to another app.',
    sourceMessage: { id, roomId },
  });
  await sendReport('priya', { target, reason: 'spam', note: 'Looks like a piracy site.' });
}
