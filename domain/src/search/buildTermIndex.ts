import SearchableMap from 'minisearch/SearchableMap';

import { forEachInSlices } from './forEachInSlices';
import { tokenizeSearchText } from './tokenizeSearchText';
import type { Vocabulary } from './vocabulary';

export interface TermIndex {
  /** One string per item, such as "| the hobbit | jrr tolkien |", so each test is an `includes`. */
  texts: string[];
  vocabulary: Vocabulary;
  /** Avoids traversing thousands of terms for a one-character query. */
  postingListsByInitial: Map<string, number[]>;
}

function addPosting(postingLists: Map<string, number[]>, key: string, itemIndex: number): void {
  const postingList = postingLists.get(key);
  if (postingList === undefined) {
    postingLists.set(key, [itemIndex]);
  } else if (postingList[postingList.length - 1] !== itemIndex) {
    postingList.push(itemIndex);
  }
}

/** Builds the index in slices, without blocking the event loop. */
export async function buildTermIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => string[],
): Promise<TermIndex> {
  const index: TermIndex = {
    texts: [],
    vocabulary: new SearchableMap(),
    postingListsByInitial: new Map(),
  };
  // A native Map takes the many updates, and the slower tree each term once.
  const postingListsByTerm = new Map<string, number[]>();
  await forEachInSlices(items, (item, itemIndex) => {
    const textParts = ['|'];
    for (const field of getFields(item)) {
      for (const term of tokenizeSearchText(field)) {
        addPosting(postingListsByTerm, term, itemIndex);
        addPosting(index.postingListsByInitial, term.charAt(0), itemIndex);
        textParts.push(term);
      }
      textParts.push('|');
    }
    index.texts.push(textParts.join(' '));
  });
  await forEachInSlices(postingListsByTerm, ([term, postingList]) => {
    index.vocabulary.set(term, postingList);
  });
  return index;
}
