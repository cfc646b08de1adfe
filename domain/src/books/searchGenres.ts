import { normalizeSearchText } from '../search/normalizeSearchText';
import { type Genre, GENRE_LABELS, GENRES } from './genres';

/** What readers call a genre, besides its label and id. */
const GENRE_ALIASES: Record<Genre, string[]> = {
  fantasy: ['romantasy', 'sff'],
  romance: ['romantasy', 'romcom'],
  'science-fiction': ['sf', 'sff'],
  mystery: ['mysteries', 'crime', 'detective'],
  'young-adult': ['ya', 'teen'],
  thriller: ['thrillers', 'suspense'],
  classics: [],
  'literary-fiction': ['litfic'],
  'historical-fiction': ['histfic'],
  horror: [],
  'graphic-novels': ['manga', 'manhwa'],
  poetry: ['poems'],
  biography: ['biographies', 'autobiography', 'memoirs'],
  history: [],
  science: ['popular science'],
  'self-help': ['self improvement'],
};
/** A shorter query has to be a whole name, or every "s" would find four genres first. */
const MIN_PREFIX_LENGTH = 4;

function removeSpacing(text: string): string {
  return normalizeSearchText(text).replace(/ /g, '');
}

/** Returns the genres with a name that `queryText` starts, whatever its spaces and hyphens. */
export function searchGenres(queryText: string): Genre[] {
  const query = removeSpacing(queryText);
  const matchesName = (name: string): boolean =>
    query.length < MIN_PREFIX_LENGTH ? name === query : name.startsWith(query);
  return GENRES.filter((genre) =>
    [genre, GENRE_LABELS[genre], ...GENRE_ALIASES[genre]].map(removeSpacing).some(matchesName),
  );
}
