import { normalizeSearchText } from '@inkgrove/domain';

export interface GeoNamesEntry {
  name: string;
  asciiName: string;
  /** In every language, with no language tag, among airport codes and transliterations. */
  alternateNames: string[];
  countryCode: string;
  population: number;
}

/** A smaller town seldom has another name in other languages, as Köln has Cologne. */
const MIN_EXONYM_POPULATION = 50_000;
/** Machine transliterations are in lower case, and airport codes in capitals. */
const LATIN_PROPER_NAME = /^\p{Lu}(?=.*\p{Ll})[\p{Script=Latin}\p{M} .'’-]+$/u;
const NAME_EXTENSION = /^ (on|upon|under|in|by|next|super|le|am|an der|im|sur|sous|en|les) /;
const BRITISH_RIVER_SUFFIX = /^-(on|upon)-[a-z]+$/;
const SCRIPT_PATTERNS: Record<string, RegExp> = {
  Hans: /^\p{Script=Han}+$/u,
  Hant: /^\p{Script=Han}+$/u,
  Jpan: /^\p{Script=Han}[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]*$/u,
  Kore: /^\p{Script=Hangul}+$/u,
};
const MAX_LOCAL_NAME_COUNT = 3;

const localScriptPatterns = new Map<string, RegExp | null>();

/** Returns null for a country that writes in the Latin script. */
function getLocalScriptPattern(countryCode: string): RegExp | null {
  if (!localScriptPatterns.has(countryCode)) {
    const { script = 'Latn' } = new Intl.Locale(`und-${countryCode}`).maximize();
    const pattern =
      SCRIPT_PATTERNS[script] ?? new RegExp(`^[\\p{Script=${script}}\\p{M} -]+$`, 'u');
    localScriptPatterns.set(countryCode, script === 'Latn' ? null : pattern);
  }
  return localScriptPatterns.get(countryCode) ?? null;
}

/** GeoNames has a few British towns as "Hay", with the usual name only as "Hay-on-wye". */
function selectDisplayName({ name, alternateNames, countryCode }: GeoNamesEntry): string {
  const fullName = alternateNames.find(
    (alternateName) =>
      alternateName.startsWith(name) && BRITISH_RIVER_SUFFIX.test(alternateName.slice(name.length)),
  );
  return countryCode === 'GB' && fullName !== undefined
    ? fullName.replace(/[a-z]+$/, (river) => river.charAt(0).toUpperCase() + river.slice(1))
    : name;
}

/** Returns the name to show, and the other names by which people search for the town. */
export function selectTownNames(entry: GeoNamesEntry): { name: string; alternateNames: string[] } {
  const normalizedName = normalizeSearchText(entry.name);
  const localScriptPattern = getLocalScriptPattern(entry.countryCode);

  function isExtendedName(alternateName: string): boolean {
    const text = normalizeSearchText(alternateName);
    return (
      text.startsWith(normalizedName) && NAME_EXTENSION.test(text.slice(normalizedName.length))
    );
  }

  const name = selectDisplayName(entry);
  const candidates = [
    entry.name,
    entry.asciiName,
    ...entry.alternateNames
      .filter((text) => LATIN_PROPER_NAME.test(text))
      .filter((text) => entry.population >= MIN_EXONYM_POPULATION || isExtendedName(text)),
    ...entry.alternateNames
      .filter((text) => localScriptPattern?.test(text))
      .slice(0, entry.population >= MIN_EXONYM_POPULATION ? undefined : MAX_LOCAL_NAME_COUNT),
  ];
  const namesBySearchText = new Map(candidates.map((text) => [normalizeSearchText(text), text]));
  namesBySearchText.delete(normalizeSearchText(name));
  namesBySearchText.delete('');
  return { name, alternateNames: [...namesBySearchText.values()] };
}
