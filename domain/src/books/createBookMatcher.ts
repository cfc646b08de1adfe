import {
  type BookDescription,
  type BookIdentity,
  compareBookIdentities,
  listIdentityKeys,
  parseBookIdentity,
} from './compareBooks';

/** Bounds the comparisons for one book, when thousands share a main title and an author. */
const MAX_CANDIDATES_PER_KEY = 50;

export interface BookMatch<Item> {
  item: Item;
  similarity: 'same' | 'unsure';
}

export interface MatchCandidate<Item> {
  item: Item;
  identity: BookIdentity;
}

export interface BookMatcher<Item> {
  /** An item can be added under several descriptions. */
  addBook: (book: BookDescription, item: Item) => void;
  findMatch: (book: BookDescription) => BookMatch<Item> | null;
}

/** Prefers the whole title, then a certain match, then the earlier candidate. */
export function selectBestMatch<Item>(
  identity: BookIdentity,
  candidates: MatchCandidate<Item>[],
): BookMatch<Item> | null {
  const matches = candidates.flatMap(({ item, identity: other }) => {
    const similarity = compareBookIdentities(identity, other);
    const isWholeTitle = [identity.fullKey, identity.subtitleKey].includes(other.fullKey);
    return similarity === 'different' ? [] : [{ item, similarity, isWholeTitle }];
  });
  const certainMatches = matches.filter(({ similarity }) => similarity === 'same');
  const match =
    certainMatches.find(({ isWholeTitle }) => isWholeTitle) ?? certainMatches[0] ?? matches[0];
  return match ? { item: match.item, similarity: match.similarity } : null;
}

/** Finds a book among many without comparing it with each. */
export function createBookMatcher<Item>(): BookMatcher<Item> {
  const candidatesByKey = new Map<string, MatchCandidate<Item>[]>();

  function addBook(book: BookDescription, item: Item): void {
    const candidate = { item, identity: parseBookIdentity(book) };
    for (const key of listIdentityKeys(candidate.identity)) {
      const candidates = candidatesByKey.get(key) ?? [];
      if (candidates.length < MAX_CANDIDATES_PER_KEY) {
        candidatesByKey.set(key, [...candidates, candidate]);
      }
    }
  }

  function findMatch(book: BookDescription): BookMatch<Item> | null {
    const identity = parseBookIdentity(book);
    const candidates = listIdentityKeys(identity).flatMap((key) => candidatesByKey.get(key) ?? []);
    return selectBestMatch(identity, [...new Set(candidates)]);
  }

  return { addBook, findMatch };
}
