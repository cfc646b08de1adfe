import { normalizeSearchText } from '../search/normalizeSearchText';
import { MAX_SERIES_NAME_LENGTH, MAX_SERIES_NUMBER, type Series } from './book';
import { convertNumberWords } from './convertNumberWords';

export interface Volume {
  /** Such as "2", or "1 3" for the range 1–3. */
  number: string;
  /** Null for a bare number. "Book One" of a comic often collects several volumes. */
  unit: 'volume' | 'book' | 'part' | null;
  /** The index of the segment that the number follows. */
  segmentIndex: number;
}

export interface ParsedTitle {
  /** The normalized main title and subtitles, without edition notes, series notes and the volume. */
  segments: string[];
  volume: Volume | null;
}

/** "(The Hunger Games, #2)", "(Dune #1-3)", "(Discworld, #4; Death, #1)", "(The Expanse Book 1)". */
const SERIES_SUFFIX = / ?\(([^()#]*?),? ?(?:#|\bBook )(\d[\d.–-]*)[^()]*\)$/i;
const BRACKETED_NOTE = / ?[([]([^()[\]]*)[)\]]\s*$/;
const SEGMENT_SEPARATOR = /[:：]| [-–—] |[,;] or,? /i;

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const NUMBER = `\\d{1,3}(?: \\d{1,3})?|${ROMAN_NUMERALS.join('|')}`;
const VOLUME_UNIT = 'volumes?|vols?|tome|tomo|band|cilt|no|books?|part|pt';
const LABELLED_VOLUME = new RegExp(`(?:^| )(${VOLUME_UNIT}) (${NUMBER})$`);
const BARE_VOLUME = / ()(\d{1,3})巻?$/;

/** Marks a work of its own that carries another book's title. */
export const SEPARATE_WORK =
  /\b(graphic|manga|comics?|light novel|adapt\w+|dramati[sz]ed|screenplay|omnibus|box(ed)? ?set|bundle|collection \d|complete (series|trilogy|saga|collection)|\d in 1|young readers?|workbook|journal|cookbook|colou?ring book|companion|study guide|summary|sequel|prequel)\b/;
/** A note in brackets that selects a part of the work: "(1 of 2)", "(Vol. 3)". */
const PART_NOTE = new RegExp(`^(\\d+ of \\d+|(${VOLUME_UNIT}) (${NUMBER})|\\d{1,3})$`);
/** A numbered "Deluxe Edition" of a comic is an omnibus. */
const EDITION_NOTE = /\b(edition|classics?|anniversary|unabridged|tie in|\d{4} text|translation)$/;
const TRAILING_EDITION_NOTE =
  / (\d+(st|nd|rd|th)( anniversary)?|second|third|revised|special|illustrated|anniversary) edition$/;
const GENRE_NOTE =
  /^((an? (\S+ ){0,4})?(novel|novella|memoir|thriller|mystery|romance)|roman|(short )?stories|poems|essays|a read with jenna pick|.*book club( pick)?)$/;
/** "Book One of the Stormlight Archive", "The Empyrean, Book 1". */
const SERIES_NOTE = /^(book \d+ (of|in) .+|.+ book \d+)$/;

export function removeLeadingArticle(title: string): string {
  return title.replace(/^(the|an?) /i, '');
}

/** Returns `text` with its numbers as digits, or unchanged when it has only symbols, such as "?". */
export function normalizeTitleText(text: string): string {
  // "C", "C++" and "C#" name different books.
  const spelledText = text.replace(/\+/g, ' plus ').replace(/([a-z])#(?!\d)/gi, '$1 sharp ');
  return convertNumberWords(normalizeSearchText(spelledText)) || text.trim();
}

function createSeries(name: string, position: string): Series | null {
  const number = /^\d+(\.\d+)?$/.test(position) ? Number(position) : Infinity;
  return name.trim() === ''
    ? null
    : {
        name: name.trim().slice(0, MAX_SERIES_NAME_LENGTH),
        number: number <= MAX_SERIES_NUMBER ? number : null,
      };
}

/** Reads "Discworld #4" or "Discworld". */
export function parseSeriesText(text: string): Series | null {
  const [suffix = '', position = ''] = / ?#([\d.–-]+)$/.exec(text) ?? [];
  return createSeries(text.slice(0, text.length - suffix.length), position);
}

/** Separates the numbered series that Goodreads appends to a title. `position` can be a range. */
export function splitSeriesSuffix(fullTitle: string): {
  title: string;
  series: Series | null;
  position: string | null;
} {
  const match = SERIES_SUFFIX.exec(fullTitle);
  const [, name = '', position = ''] = match ?? [];
  const series = createSeries(name, position);
  return match === null || match.index === 0 || series === null
    ? { title: fullTitle, series: null, position: null }
    : { title: fullTitle.slice(0, match.index), series, position };
}

/** A note in brackets is a series or an edition, and is dropped unless it names another work. */
function splitSegments(title: string): string[] {
  const match = BRACKETED_NOTE.exec(title);
  if (match === null || match.index === 0) {
    return title.split(SEGMENT_SEPARATOR).map(normalizeTitleText).filter(Boolean);
  }
  const note = normalizeTitleText(match[1] ?? '');
  const segments = splitSegments(title.slice(0, match.index));
  return SEPARATE_WORK.test(note) || PART_NOTE.test(note) ? [...segments, note] : segments;
}

function getVolumeUnit(label: string): Volume['unit'] {
  if (label === '') return null;
  if (label.startsWith('book')) return 'book';
  return label.startsWith('p') ? 'part' : 'volume';
}

/** Removes the first volume number from `segments`. */
function extractVolume(segments: string[]): ParsedTitle {
  for (const [index, segment] of segments.entries()) {
    const match =
      LABELLED_VOLUME.exec(segment) ?? BARE_VOLUME.exec(index > 0 ? ` ${segment}` : segment);
    const text = match ? segment.slice(0, -match[0].length).trim() : '';
    if (match === null || (text === '' && index === 0)) {
      continue;
    }
    const [, label = '', digits = ''] = match;
    const romanValue = ROMAN_NUMERALS.indexOf(digits) + 1;
    return {
      segments: [...segments.slice(0, index), text, ...segments.slice(index + 1)].filter(Boolean),
      volume: {
        number: romanValue > 0 ? String(romanValue) : digits.replace(/^0+(?=\d)/, ''),
        unit: getVolumeUnit(label),
        segmentIndex: text === '' ? index - 1 : index,
      },
    };
  }
  return { segments, volume: null };
}

export function parseBookTitle(title: string): ParsedTitle {
  const [mainTitle = '', ...subtitles] = splitSegments(title);
  const { segments, volume } = extractVolume([
    mainTitle.replace(TRAILING_EDITION_NOTE, ''),
    ...subtitles.filter((text) => SEPARATE_WORK.test(text) || !SERIES_NOTE.test(text)),
  ]);
  const isIgnorable = (subtitle: string): boolean =>
    !SEPARATE_WORK.test(subtitle) &&
    (GENRE_NOTE.test(subtitle) || (volume === null && EDITION_NOTE.test(subtitle)));
  return {
    segments: segments.filter((segment, index) => index === 0 || !isIgnorable(segment)),
    volume,
  };
}

/** Equal for "The Expanse" and "Expanse Series". */
export function getSeriesKey(seriesName: string): string {
  return removeLeadingArticle(normalizeSearchText(seriesName)).replace(/ (series|trilogy)$/, '');
}
