export { getBookCommunity, listBookReviews } from './bookCommunity';
export { setContentWarnings } from './contentWarnings';
export { setReviewLike } from './reviewLikes';
