import type * as Obscenity from 'obscenity';

import { maskInvitationCodes } from '../clubs/invitationCode';
import { cleanText } from './cleanText';

// The package's ES module entry needs Node's default-import interop, which Metro does not provide.
const {
  asteriskCensorStrategy,
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
} = require('obscenity') as typeof Obscenity;

/** The library's data set also lists swearing and anatomy, which talk about books needs ("Moby-Dick"). */
const SLUR_NAMES = new Set<Obscenity.EnglishProfaneWord | undefined>([
  'abo',
  'abeed',
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'dyke',
  'fag',
  'kike',
  'nigger',
  'retard',
  'spastic',
  'tranny',
]);

/** Names, titles and idioms that contain a listed word. */
const ALLOWED_TERMS = [
  'dykes to watch out for',
  'en retard',
  'n16',
  'niggard',
  "offa's dyke",
  'offa’s dyke',
  'retardant',
  // Common in Indonesian, Filipino and Swedish words.
  'angga',
  'engga',
  'engge',
  'ingga',
  'ongga',
  'ungga',
];

/** A match that starts inside one of these is an ordinary word or a name. */
const ORDINARY_USES = [
  // A fan fiction genre and the blood groups.
  /\babo\b/gi,
  // Part of a longer word: Thorndyke, Pachinko, Dykeman, Fagin.
  /[a-z](chink|dyke|kike)/gi,
  /(chink|dyke|kike|fag)(?![ek]*[sy]?\b|g|ie)[a-z]+/gi,
  // A sound or a narrow opening.
  /\bchinks? (of|in|between)\b/gi,
  /\b(bottle|chain|coin|cup|glass|hear|ice|key|metal|spoon|spur)(d|e?s)? (\w+ ){0,2}chink/gi,
  // The Spanish given name, before a surname.
  /\bKike [A-Z][a-zá-ú]/g,
];

/** Three or more single characters with separators: "w o r d", "w.o.r.d". Initials ("J. R. R.") differ. */
const SPACED_LETTERS =
  /(?<![\p{L}\p{N}'’])(?:[\p{L}\p{N}@$](?: +| ?[-_*/] ?|\.)){2,}[\p{L}\p{N}@$](?![\p{L}\p{N}])/gu;
const SEPARATORS = /[ ._*/-]/g;
/** Words of one letter that can stand before spaced letters, as in "u r a". */
const LEADING_WORDS = /^[aiur]{0,3}/i;

const censor = new TextCensor().setStrategy(asteriskCensorStrategy());
let cachedMatcher: Obscenity.RegExpMatcher | undefined;

function createMatcher(): Obscenity.RegExpMatcher {
  const { blacklistedTerms, whitelistedTerms = [] } = new DataSet<{
    originalWord: Obscenity.EnglishProfaneWord;
  }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => !SLUR_NAMES.has(metadata?.originalWord))
    .build();
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_TERMS],
    ...englishRecommendedTransformers,
  });
}

function isOrdinaryUse(text: string, { startIndex }: Obscenity.MatchPayload): boolean {
  return ORDINARY_USES.some((pattern) =>
    Array.from(text.matchAll(pattern)).some(
      (use) => use.index <= startIndex && startIndex < use.index + use[0].length,
    ),
  );
}

function findUnspacedSlurs(text: string): Obscenity.MatchPayload[] {
  cachedMatcher ??= createMatcher();
  // An underscore separates the words of a handle, but is no word boundary to the matcher.
  const spacedText = text.replaceAll('_', ' ');
  return cachedMatcher
    .getAllMatches(spacedText)
    .filter((match) => !isOrdinaryUse(spacedText, match));
}

function spellsSlur(spacedLetters: string): boolean {
  const word = spacedLetters.replace(SEPARATORS, '');
  const maxStartIndex = LEADING_WORDS.exec(word)?.[0].length ?? 0;
  return Array.from({ length: maxStartIndex + 1 }, (_, index) => word.slice(index)).some(
    (suffix) => findUnspacedSlurs(suffix).length > 0,
  );
}

function maskSpacedSlurs(text: string): string {
  return text.replace(SPACED_LETTERS, (letters) =>
    spellsSlur(letters) ? '*'.repeat(letters.length) : letters,
  );
}

export function containsSlur(text: string): boolean {
  const cleanedText = cleanText(text);
  return findUnspacedSlurs(cleanedText).length > 0 || maskSpacedSlurs(cleanedText) !== cleanedText;
}

/**
 * Returns another reader's text as it is shown: cleaned by `cleanText`, with asterisks for each
 * slur and club invitation code.
 * A modified client can store any text, so screens apply this even to validated fields.
 */
export function maskSlurs(text: string): string {
  const cleanedText = maskInvitationCodes(cleanText(text));
  return maskSpacedSlurs(censor.applyTo(cleanedText, findUnspacedSlurs(cleanedText)));
}
