import { type Book, isHiddenBook } from '@inkgrove/domain';
import { skipToken, useQuery } from '@tanstack/react-query';

import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';

import { fetchCoverBase64, fetchEntryCoverBase64 } from '../api';
import { useCustomBook } from './useCustomBook';

/** Undefined while loading, and null without a photo. */
export type CoverUri = string | null | undefined;

const COVER_URI_QUERY_KEY = 'coverUri';

/** Names the file of a book's photo. A reader's own photo is named by its `ownCoverId`. */
export function getCoverKey({ id, coverVersion }: Pick<Book, 'id' | 'coverVersion'>): string {
  return coverVersion === 0 ? id : `${id}-v${coverVersion}`;
}

/** Downloads a cover once; afterwards its file serves it, also offline. */
async function loadCoverUri(
  session: Session,
  coverKey: string,
  downloadCover: () => Promise<string | null>,
): Promise<string | null> {
  const savedUri = await session.covers.findCoverUri(coverKey);
  if (savedUri !== null) {
    return savedUri;
  }
  const jpegBase64 = await downloadCover();
  if (jpegBase64 === null) {
    return null;
  }
  await session.covers.saveCover(coverKey, jpegBase64);
  return session.covers.findCoverUri(coverKey);
}

/** The shared record overrides `book`, a copy that can predate a moderator's removal of the photo. */
export function useBookCoverUri(book: Book): CoverUri {
  const session = useSession();
  const { data: record = null } = useCustomBook(book.id, book.hasCover);
  const isNewer = record !== null && record !== 'hidden' && record.coverVersion > book.coverVersion;
  const currentBook = isNewer ? record : book;
  const isShown = record !== 'hidden' && currentBook.hasCover;
  const { data: uri = null, isLoading } = useQuery({
    queryKey: [COVER_URI_QUERY_KEY, getCoverKey(currentBook), isShown],
    queryFn: async () => {
      if (!isShown || isNewer) {
        await session.covers.deleteCover(getCoverKey(book));
      }
      return isShown
        ? loadCoverUri(session, getCoverKey(currentBook), () => fetchCoverBase64(session, book.id))
        : null;
    },
    enabled: book.hasCover || isHiddenBook(book),
  });
  return isLoading ? undefined : uri;
}

export function useOwnCoverUri(bookId: string, ownCoverId: string | null): CoverUri {
  const session = useSession();
  const { data: uri = null, isLoading } = useQuery({
    queryKey: [COVER_URI_QUERY_KEY, ownCoverId],
    queryFn:
      ownCoverId === null
        ? skipToken
        : () =>
            loadCoverUri(session, ownCoverId, () =>
              fetchEntryCoverBase64(session, bookId, ownCoverId),
            ),
  });
  return isLoading ? undefined : uri;
}
