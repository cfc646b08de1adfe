import { type ContentWarning, getListEntryId, getReviewLikeId } from '@inkgrove/domain';

import { getCollection } from '../../functions/src/lib/documents';
import { getCatalogBook } from './catalogBooks';
import { getReaderId, type ReaderName } from './readers';
import { writeDocuments } from './writeDocuments';

const LIKES: [author: ReaderName, user: ReaderName][] = [
  ['theo', 'mira'],
  ['theo', 'deniz'],
  ['theo', 'priya'],
  ['mira', 'theo'],
];
const WARNINGS: [ReaderName, ContentWarning[]][] = [
  ['theo', ['abuse', 'death']],
  ['mira', ['abuse']],
];

/** Likes and content warnings for Piranesi, which several readers of the seed have reviewed. */
export async function seedReviews(): Promise<void> {
  const bookId = getCatalogBook('Piranesi').id;
  const likes = LIKES.map(([authorName, userName]) => {
    const [authorId, userId] = [getReaderId(authorName), getReaderId(userName)];
    return { id: getReviewLikeId(bookId, authorId, userId), bookId, authorId, userId };
  });
  const warningSets = WARNINGS.map(([name, warnings]) => {
    const userId = getReaderId(name);
    return { id: getListEntryId(userId, bookId), bookId, userId, warnings };
  });
  await writeDocuments(getCollection('reviewLikes'), likes);
  await writeDocuments(getCollection('contentWarnings'), warningSets);
}
