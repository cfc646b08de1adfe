import { useQuery } from '@tanstack/react-query';

import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { fetchCoverBase64 } from '../api';
import { useCustomBook } from './useCustomBook';

/** Downloads a cover once; afterwards its file serves it, also offline. */
async function loadCoverUri(session: Session, bookId: string): Promise<string | null> {
  const savedUri = await session.covers.findCoverUri(bookId);
  if (savedUri !== null) {
    return savedUri;
  }
  const jpegBase64 = await fetchCoverBase64(session, bookId);
  if (jpegBase64 === null) {
    return null;
  }
  await session.covers.saveCover(bookId, jpegBase64);
  return session.covers.findCoverUri(bookId);
}

/** Returns null until the photo is on the device, and for a book that a moderator hid. */
export function useCoverUri(bookId: string): string | null {
  const session = useSession();
  const isHidden = useCustomBook(bookId).data === 'hidden';
  const { data: uri = null } = useQuery({
    queryKey: ['coverUri', bookId],
    queryFn: () => loadCoverUri(session, bookId),
    enabled: !isHidden,
  });
  return isHidden ? null : uri;
}
