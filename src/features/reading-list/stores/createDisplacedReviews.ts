import { writtenReviewSchema } from '@inkgrove/domain';
import { z } from 'zod';

import type { StorageArea } from '@/lib/storage/createUserStorage';

const STORAGE_KEY = 'list/displacedReviews';

const displacedReviewSchema = writtenReviewSchema.extend({ bookId: z.string() });
export type DisplacedReview = z.infer<typeof displacedReviewSchema>;
type ReviewKey = Pick<DisplacedReview, 'bookId' | 'review'>;

/** Kept on the device, since every field of an entry is visible to those who can see the list. */
export interface DisplacedReviews {
  /** Must finish before the first `addReview`. */
  loadReviews: () => Promise<void>;
  getReviews: () => DisplacedReview[];
  /** Resolves once stored. Does nothing for a text that is already held. */
  addReview: (displacedReview: DisplacedReview) => Promise<void>;
  removeReview: (displacedReview: ReviewKey) => Promise<void>;
  removeReviewsOfBook: (bookId: string) => Promise<void>;
}

export function createDisplacedReviews(
  storage: StorageArea,
  onChanged: () => void,
): DisplacedReviews {
  let reviews: DisplacedReview[] = [];

  function listOtherReviews({ bookId, review }: ReviewKey): DisplacedReview[] {
    return reviews.filter((other) => other.bookId !== bookId || other.review !== review);
  }

  function saveReviews(nextReviews: DisplacedReview[]): Promise<void> {
    reviews = nextReviews;
    onChanged();
    return storage.write(STORAGE_KEY, nextReviews);
  }

  return {
    loadReviews: async () => {
      reviews = (await storage.read(STORAGE_KEY, z.array(displacedReviewSchema))) ?? [];
    },
    getReviews: () => reviews,
    addReview: (review) => saveReviews([...listOtherReviews(review), review]),
    removeReview: (review) => saveReviews(listOtherReviews(review)),
    removeReviewsOfBook: (bookId) =>
      saveReviews(reviews.filter((other) => other.bookId !== bookId)),
  };
}
