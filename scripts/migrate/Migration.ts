import type { DocumentSnapshot, Query, Transaction } from 'firebase-admin/firestore';

/**
 * Each file in `migrations/` exports one of these as `migration`. No record of earlier runs is
 * kept: `isOutdated` decides, so a later run also finds what an older app wrote in the meantime.
 */
export interface Migration {
  /** Printed with the progress, such as "Add endsAt to events". */
  description: string;
  /** The documents to examine. */
  query: Query;
  /** Must be false after `migrateDocument`. */
  isOutdated: (document: DocumentSnapshot) => boolean | Promise<boolean>;
  /** Receives the document as `transaction` read it, so it overwrites no concurrent edit. */
  migrateDocument: (document: DocumentSnapshot, transaction: Transaction) => unknown;
}
