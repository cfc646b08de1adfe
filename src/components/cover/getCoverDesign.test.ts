import { GENRES, type Genre } from '@inkgrove/domain';

import { getCoverDesign } from './getCoverDesign';

function createDesigns(genre: Genre) {
  return Array.from({ length: 500 }, (_, index) => getCoverDesign({ id: `book-${index}`, genre }));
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

test('getCoverDesign selects the palette independently of the pattern', () => {
  const combinations = createDesigns('science').map((design) => JSON.stringify(design));

  expect(new Set(combinations).size).toBe(20);
});
