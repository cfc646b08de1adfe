export const INVITATION_LIFETIME_DAYS = 7;
export const MAX_INCORRECT_INVITATIONS_PER_HOUR = 10;

// Without vowels a code spells no word, and without 0, 1 and L it has no look-alikes.
const LETTERS = 'BCDFGHJKMNPQRSTVWXYZ';
const DIGITS = '23456789';

/** The alphabet of each position of "K7QM-2XWD". No word or number has this shape. */
const POSITION_ALPHABETS = [LETTERS, DIGITS, LETTERS, LETTERS, DIGITS, LETTERS, LETTERS, LETTERS];

/**
 * Also matches a code with spaces, punctuation or emoji between its characters.
 * `containsInvitationCode` in firestore.rules repeats this pattern.
 */
const CODE_PATTERN = new RegExp(
  `(?<![a-z0-9])${POSITION_ALPHABETS.map((alphabet) => `[${alphabet}]`).join('[^a-z0-9]{0,3}')}(?![a-z0-9])`,
  'giu',
);

function formatCode(characters: string): string {
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

/** `getRandomIndex(length)` returns a secure random integer below `length`. */
export function generateInvitationCode(getRandomIndex: (length: number) => number): string {
  const characters = POSITION_ALPHABETS.map(
    (alphabet) => alphabet[getRandomIndex(alphabet.length)],
  );
  return formatCode(characters.join(''));
}

/** Returns the code in typed text, a link or a whole shared message, as "K7QM-2XWD", or null. */
export function findInvitationCode(text: string): string | null {
  // NFKC turns full-width, bold and circled characters into plain ones.
  const match = text.normalize('NFKC').match(CODE_PATTERN)?.[0];
  return match === undefined ? null : formatCode(match.replace(/[^a-z0-9]/gi, '').toUpperCase());
}

/** An invitation's link contains its code, so this finds links too. */
export function containsInvitationCode(text: string): boolean {
  return findInvitationCode(text) !== null;
}

export function maskInvitationCodes(text: string): string {
  return containsInvitationCode(text)
    ? text.normalize('NFKC').replace(CODE_PATTERN, '****-****')
    : text;
}
