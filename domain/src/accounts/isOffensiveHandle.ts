import { getHandleSkeleton, listWordSequences, listWordSplits } from './handleWords';

// A handle is shown beside all that its reader does, so this filter is stricter than that of messages.

/** Refused inside a longer word too. */
const SUBSTRING_TERMS = `
  fuck fvck nigger nigga faggot hitler bitch asshole blowjob handjob dildo vagina pedophil paedophil
  jailbait molester whitepower siegheil killyourself killurself killmyself sendnude onlyfans
  pornhub pornstar childporn cocksuck dicksuck chingchong africoon wetback towelhead raghead`;

/** Refused only as a whole word, since names and ordinary words contain them ("Dickens", "torpedo"). */
const WORD_TERMS = `
  abeed arabush boonga chink coon fag gook paki retard retarded spastic spic tranny nazi kkk
  pedo paedo rape rapist raper incest kys nude porn porno sex sexy horny slut whore milf
  cunt twat wank wanker shit bullshit ass arse anus anal cock penis pussy tits boob cum jizz`;

/** These are also names ("KikeGarcia", "DickFrancis"), so they are refused only alone or with a modifier. */
const NAME_TERMS = 'dick dyke kike abo';

/** Words that are written onto a term without a separator, as in "bigdick". */
const MODIFIERS = `
  big huge my your dirty dumb fat stupid ugly hot teen kid send want eat suck lick kill hate
  head face hole bag boy girl lover hater killer sucker eater pic`;

/** Words that contain a substring term. */
const ALLOWED_SUBSTRING_PATTERN = /snigger|niggard|whitler|[mr]ohitler/g;

function splitTerms(terms: string): string[] {
  return terms.trim().split(/\s+/);
}

/** Returns a pattern that matches any of `terms`, also with repeated letters ("fuuuck"). */
function createAlternation(terms: string[]): string {
  return `(?:${terms.map((term) => term.replace(/./g, '$&+')).join('|')})`;
}

const SUBSTRING_TERM = createAlternation(splitTerms(SUBSTRING_TERMS).map(getHandleSkeleton));
const WORD_TERM = `${createAlternation(splitTerms(WORD_TERMS))}s?`;
const NAME_TERM = `${createAlternation(splitTerms(NAME_TERMS))}s?`;
const MODIFIER = `(?:(?:${splitTerms(MODIFIERS).join('|')})s?)`;

const INSIDE_WORD_PATTERN = new RegExp(SUBSTRING_TERM);
const ACROSS_WORDS_PATTERN = new RegExp(`^${SUBSTRING_TERM}`);
const WHOLE_WORD_PATTERNS = [
  new RegExp(`^${MODIFIER}*${WORD_TERM}${MODIFIER}*$`),
  new RegExp(`^(?:${MODIFIER}+${NAME_TERM}${MODIFIER}*|${NAME_TERM}${MODIFIER}+)$`),
];
const WHOLE_HANDLE_PATTERN = new RegExp(`^${NAME_TERM}$`);

function foldText(text: string): string {
  return getHandleSkeleton(text.replace(ALLOWED_SUBSTRING_PATTERN, ' '));
}

function containsOffensiveTerm(words: string[]): boolean {
  return (
    WHOLE_HANDLE_PATTERN.test(words.join('')) ||
    words.some((word) => INSIDE_WORD_PATTERN.test(foldText(word))) ||
    listWordSequences(words).some(
      (sequence) =>
        ACROSS_WORDS_PATTERN.test(foldText(sequence)) ||
        WHOLE_WORD_PATTERNS.some((pattern) => pattern.test(sequence)),
    )
  );
}

export function isOffensiveHandle(handle: string): boolean {
  return listWordSplits(handle).some(containsOffensiveTerm);
}
