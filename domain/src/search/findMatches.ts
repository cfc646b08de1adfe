import type { TermIndex } from './buildTermIndex';

const MIN_SELECTIVE_TERM_LENGTH = 3;

export interface MatchOptions {
  limit: number;
  getDistance?: (itemIndex: number) => number;
}

interface Match {
  itemIndex: number;
  cost: number;
}

/** The returned function lists the items that contain a query's rarest term. */
function createCandidateFinder(index: TermIndex): (terms: string[]) => number[] {
  // The corrections of one query share all their terms but one.
  const itemIndexesByPrefix = new Map<string, number[]>();

  function listItemIndexes(prefix: string): number[] {
    const itemIndexes =
      index.postingListsByInitial.get(prefix) ??
      itemIndexesByPrefix.get(prefix) ??
      ([] as number[]).concat(...index.vocabulary.atPrefix(prefix).values());
    itemIndexesByPrefix.set(prefix, itemIndexes);
    return itemIndexes;
  }

  return (terms) => {
    const selectiveTerms = terms.filter(({ length }) => length >= MIN_SELECTIVE_TERM_LENGTH);
    return (selectiveTerms.length > 1 ? selectiveTerms : terms)
      .map(listItemIndexes)
      .reduce((shortest, itemIndexes) =>
        itemIndexes.length < shortest.length ? itemIndexes : shortest,
      );
  };
}

/** The returned function gives 0 for a whole field, 1 for a phrase and 2 for scattered terms. */
function createRelevanceClassifier(terms: string[]): (text: string) => number {
  const phrase = terms.join(' ');
  const [wholeField, fieldStart, wholeWords] = [`| ${phrase} |`, `| ${phrase}`, ` ${phrase} `];
  return (text) => {
    if (text.includes(fieldStart)) return text.includes(wholeField) ? 0 : 1;
    return text.includes(wholeWords) ? 1 : 2;
  };
}

/** Returns the `limit` cheapest matches, with each item once. */
function selectBestMatches(matches: Match[], limit: number): Match[] {
  const seenItemIndexes = new Set<number>();
  return matches
    .sort((first, second) => first.cost - second.cost)
    .filter(({ itemIndex }) => !seenItemIndexes.has(itemIndex) && seenItemIndexes.add(itemIndex))
    .slice(0, limit);
}

/** Returns the indexes of the best items that match any of `queries`. */
export function findMatches(
  index: TermIndex,
  queries: string[][],
  { limit, getDistance }: MatchOptions,
): number[] {
  const { texts } = index;
  const findCandidates = createCandidateFinder(index);
  let matches: Match[] = [];
  let maxCost = Infinity;

  for (const terms of queries) {
    const wordStarts = terms.map((term) => ` ${term}`);
    const classifyRelevance = createRelevanceClassifier(terms);
    const hasAllTerms = (text: string): boolean =>
      wordStarts.every((start) => text.includes(start));
    findCandidates(terms).forEach((itemIndex) => {
      const text = texts[itemIndex] ?? '';
      const cost = getDistance
        ? getDistance(itemIndex)
        : classifyRelevance(text) * texts.length + itemIndex;
      if (cost >= maxCost || !hasAllTerms(text)) return;
      matches.push({ itemIndex, cost });
      if (matches.length >= 2 * limit) {
        matches = selectBestMatches(matches, limit);
        maxCost = matches[limit - 1]?.cost ?? Infinity;
      }
    });
  }
  return selectBestMatches(matches, limit).map(({ itemIndex }) => itemIndex);
}
