import { GENRES, type Genre } from '@inkgrove/domain';

import { getCoverDesign } from './getCoverDesign';

function createDesigns(genre: Genre) {
  return Array.from({ length: 500 }, (_, index) =>
    getCoverDesign({ id: `book-${index}`, genre, series: null }),
  );
}

function getVolumeDesign(number: number, name = 'The Empyrean') {
  return getCoverDesign({ id: `volume-${number}`, genre: 'fantasy', series: { name, number } });
}

test('getCoverDesign uses 16 palettes across the genres', () => {
  const paletteNames = GENRES.flatMap(createDesigns).map((design) => design.paletteName);

  expect(new Set(paletteNames).size).toBe(16);
});

test('getCoverDesign uses 26 patterns across the genres', () => {
  const patternNames = GENRES.flatMap(createDesigns).map((design) => design.patternName);

  expect(new Set(patternNames).size).toBe(26);
});

test("getCoverDesign selects only the genre's patterns", () => {
  const patternNames = createDesigns('science').map((design) => design.patternName);

  expect(new Set(patternNames)).toEqual(new Set(['orbits', 'planet', 'dots', 'rings']));
});

test('500 unrelated fantasy books get over 100 drawings, colour aside', () => {
  const drawings = createDesigns('fantasy').map(
    ({ patternName, view, ornamentName }) => `${patternName} ${view} ${ornamentName}`,
  );

  expect(new Set(drawings).size).toBeGreaterThan(100);
});

test('the volumes of a series share palette, pattern and ornament, however it is spelled', () => {
  const { paletteName, patternName, ornamentName } = getVolumeDesign(1);

  expect(getVolumeDesign(2, 'Empyrean')).toMatchObject({ paletteName, patternName, ornamentName });
});

test('neighbouring volumes differ in accent, view and number', () => {
  const [first, second] = [getVolumeDesign(1), getVolumeDesign(2)];

  expect(second.accentName).not.toBe(first.accentName);
  expect(second.view).not.toBe(first.view);
  expect([first.volumeNumber, second.volumeNumber]).toEqual([1, 2]);
});
