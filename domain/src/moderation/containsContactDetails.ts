import { cleanText } from './cleanText';

const EMAIL_ADDRESS = /[\w+-]@[\w-]+(\.[\w-]+)*\.[a-z]{2,}/i;
const PHONE_NUMBER = /\d([ ().-]{0,2}\d){6,}/;
/** ISBNs, dates, lists of years and page ranges: long runs of digits that are common in talk about books. */
const BOOK_NUMBERS = [
  /\b97[89]([ -]?\d){10}\b/g,
  /\b(1[5-9]|20)\d\d-\d\d-\d\d\b(?![ .-]?\d)/g,
  /\b\d\d?[.-]\d\d?[.-](1[5-9]|20)\d\d\b/g,
  /\bisbn(-10)?:? ?\d([ -]?[\dx]){9}\b/gi,
  /\b(1\d|20)\d\d([ -]{1,3}(1\d|20)\d\d)+\b/g,
  /\((1[5-9]|20)\d\d\)(?![ .-]?\d{3})/g,
  /\b(pages?|pp?\.?|lines?|loc(ations?|\.)?) ?\d{1,4} ?- ?\d{1,4}\b/gi,
];

/** True when `text` appears to hold an e-mail address or a phone number. */
export function containsContactDetails(text: string): boolean {
  const cleanedText = cleanText(text);
  const remainingText = BOOK_NUMBERS.reduce(
    (result, pattern) => result.replace(pattern, '#'),
    cleanedText,
  );
  return EMAIL_ADDRESS.test(cleanedText) || PHONE_NUMBER.test(remainingText);
}
