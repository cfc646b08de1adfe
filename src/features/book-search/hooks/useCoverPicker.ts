import { createJpegDataUri, findCoverPhotoError, MAX_COVER_BASE64_LENGTH } from '@inkgrove/domain';
import { useState } from 'react';

import type { CoverUri } from '@/features/books/hooks/useCoverUri';
import { reportError } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

export type CoverError = 'unsupported_type' | 'too_large' | 'unreadable' | 'permission_denied';

export interface CoverPicker {
  /** The picked photo; null before a pick and after a removal. */
  coverBase64: string | null;
  /** What the field shows: the picked photo, or else the saved one. */
  coverUri: string | null;
  isChanged: boolean;
  error: CoverError | null;
  /** True during a pick, and while the saved photo loads. */
  isLoading: boolean;
  /** A cancelled or failed pick keeps the current cover. */
  pickCover: () => Promise<void>;
  removeCover: () => void;
}

/** `savedUri` is the photo that the form starts with. */
export function useCoverPicker(savedUri: CoverUri): CoverPicker {
  const { covers } = useSession();
  const [coverBase64, setCoverBase64] = useState<string | null>(null);
  const [isRemoved, setIsRemoved] = useState(false);
  const [error, setError] = useState<CoverError | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function pickAndEncodePhoto(): Promise<CoverError | null> {
    const photo = await covers.pickPhoto();
    if (typeof photo === 'string') {
      return photo === 'cancelled' ? null : photo;
    }
    const photoError = findCoverPhotoError(photo);
    if (photoError !== null) {
      return photoError;
    }
    const jpegBase64 = await covers.encodeCover(photo.uri);
    if (jpegBase64.length > MAX_COVER_BASE64_LENGTH) {
      return 'unreadable';
    }
    setCoverBase64(jpegBase64);
    return null;
  }

  async function pickCover(): Promise<void> {
    setError(null);
    setIsPicking(true);
    try {
      setError(await pickAndEncodePhoto());
    } catch (pickError) {
      reportError('pickCover', pickError);
      setError('unreadable');
    }
    setIsPicking(false);
  }

  function removeCover(): void {
    setCoverBase64(null);
    setIsRemoved(savedUri !== null);
    setError(null);
  }

  const keptUri = isRemoved ? null : (savedUri ?? null);
  return {
    coverBase64,
    coverUri: coverBase64 === null ? keptUri : createJpegDataUri(coverBase64),
    isChanged: coverBase64 !== null || isRemoved,
    error,
    isLoading: isPicking || savedUri === undefined,
    pickCover,
    removeCover,
  };
}
