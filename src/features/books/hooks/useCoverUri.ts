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

/** Returns undefined while loading, and null for a missing photo or a hidden book. */
export function useCoverUri(bookId: string): string | null | undefined {
  const session = useSession();
  const isHidden = useCustomBook(bookId).data === 'hidden';
  const { data: uri = null, isPending } = useQuery({
    queryKey: ['coverUri', bookId],
    queryFn: () => loadCoverUri(session, bookId),
    enabled: !isHidden,
  });
  if (isHidden) {
    return null;
  }
  return isPending ? undefined : uri;
}
