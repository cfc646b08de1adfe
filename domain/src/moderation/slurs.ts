import type * as Obscenity from 'obscenity';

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
  'chinked',
  'chinking',
  'chink in',
  'chink of',
  'chinks in',
  'chinks of',
  'dykes to watch out for',
  'fagan',
  'fager',
  'fagin',
  'fagioli',
  'fagles',
  'klondyke',
  'n16',
  'niggard',
  "offa's dyke",
  'offa’s dyke',
  'pachinko',
  'retardant',
  'thorndyke',
  'vandyke',
  // Common in Indonesian, Filipino and Swedish words.
  'angga',
  'engga',
  'engge',
  'ingga',
  'ongga',
  'ungga',
];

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

function findSlurs(text: string): Obscenity.MatchPayload[] {
  cachedMatcher ??= createMatcher();
  // An underscore separates the words of a handle, but is no word boundary to the matcher.
  return cachedMatcher.getAllMatches(text.replaceAll('_', ' '));
}

export function containsSlur(text: string): boolean {
  return findSlurs(text).length > 0;
}

/** Replaces each slur with asterisks. */
export function maskSlurs(text: string): string {
  return censor.applyTo(text, findSlurs(text));
}
