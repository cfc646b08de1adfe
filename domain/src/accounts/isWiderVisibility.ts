import type { ListVisibility } from './user';

const AUDIENCE_RANKS: Record<ListVisibility, number> = { private: 0, followers: 1, public: 2 };

/** True when more readers can see a list with `visibility` than one with `otherVisibility`. */
export function isWiderVisibility(
  visibility: ListVisibility,
  otherVisibility: ListVisibility,
): boolean {
  return AUDIENCE_RANKS[visibility] > AUDIENCE_RANKS[otherVisibility];
}
