import { createHash } from 'node:crypto';

import { getMailbox } from '@inkgrove/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { createKeyedHash } from '../accounts/createKeyedHash';
import { findEmailOfUser } from '../accounts/emailAccounts';
import { countDocuments, getCollection } from '../lib/documents';

interface ReportSource {
  reporterId: string;
  installationId: string;
  /** Null when no proxy named the caller's address. */
  network: string | null;
}

/** Each hash includes the case id, so it cannot link one person's reports about two targets. */
interface SourceHashes {
  installationHash: string;
  originHash: string | null;
}

/** A client can invent installation ids, but neither a verified mailbox nor its network. */
async function createOriginHash(
  transaction: Transaction,
  caseId: string,
  { reporterId, network }: ReportSource,
): Promise<string | null> {
  const email = await findEmailOfUser(reporterId, transaction);
  if (email !== null) {
    return createKeyedHash('mailbox', getMailbox(email), caseId);
  }
  return network === null ? null : createKeyedHash('network', network, caseId);
}

/**
 * Returns the hashes to store on a report that counts toward hiding. Returns null when a report
 * from the same installation or origin was counted before, even a dismissed one.
 */
export async function findUncountedSource(
  transaction: Transaction,
  caseId: string,
  source: ReportSource,
): Promise<SourceHashes | null> {
  const installationHash = createHash('sha256')
    .update(`${caseId}/${source.installationId}`)
    .digest('hex');
  const originHash = await createOriginHash(transaction, caseId, source);
  const reports = getCollection('reports').where('caseId', '==', caseId);
  const earlierCounts = await Promise.all([
    countDocuments(reports.where('installationHash', '==', installationHash), transaction),
    originHash === null
      ? 0
      : countDocuments(reports.where('originHash', '==', originHash), transaction),
  ]);
  return earlierCounts.every((count) => count === 0) ? { installationHash, originHash } : null;
}
