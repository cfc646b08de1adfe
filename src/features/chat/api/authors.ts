import { emptyObjectSchema } from '@inkgrove/domain';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import type { Session } from '@/lib/session/Session';

/** Only a linked account has a public profile, and a message does not record which its author is. */
export async function hasPublicProfile(session: Session, userId: string): Promise<boolean> {
  const reference = getDocumentReference(session.firebase, 'publicProfiles', userId);
  return (await fetchDocument(reference, emptyObjectSchema)) !== null;
}
