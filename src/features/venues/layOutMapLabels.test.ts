import type { Venue } from '@inkgrove/domain';

import { layOutMapLabels, listVisible } from './layOutMapLabels';

const POSITION = { lat: 41.02, lng: 28.98, timeZone: 'Europe/Istanbul' };
const MUSEUM: Venue = { ...POSITION, name: 'SALT Galata', type: 'museum', area: 'Istanbul' };
const CITY = { ...POSITION, name: 'Istanbul', population: 15_000_000 };
const DISTRICT = { ...POSITION, name: 'Karaköy', population: 0 };
const NO_CONTENT = { pins: [], venues: [], towns: [] };

test('a venue is a landmark at city zoom only', () => {
  const content = { ...NO_CONTENT, venues: [MUSEUM] };

  expect(layOutMapLabels(content, 13).landmarks).toEqual([MUSEUM]);
  expect(layOutMapLabels(content, 8).landmarks).toEqual([]);
});

test('an address is not a landmark', () => {
  const venues: Venue[] = [{ ...MUSEUM, type: 'address' }];

  expect(layOutMapLabels({ ...NO_CONTENT, venues }, 13).landmarks).toEqual([]);
});

test('a pin replaces the landmark under it', () => {
  expect(
    layOutMapLabels({ ...NO_CONTENT, pins: [POSITION], venues: [MUSEUM] }, 13).landmarks,
  ).toEqual([]);
});

test('a district name moves above a pin', () => {
  const { townLabels } = layOutMapLabels(
    { ...NO_CONTENT, pins: [POSITION], towns: [DISTRICT] },
    13,
  );

  expect(townLabels).toMatchObject([{ town: DISTRICT, offsetY: -36 }]);
});

test('the more populous of two overlapping towns keeps its name', () => {
  const { townLabels } = layOutMapLabels({ ...NO_CONTENT, towns: [CITY, DISTRICT] }, 6);

  expect(townLabels).toMatchObject([{ town: CITY }]);
});

test('listVisible omits what lies far off screen', () => {
  const items = [POSITION, { lat: 41.02, lng: 29.2 }, { lat: 41.3, lng: 28.98 }];

  expect(listVisible(items, { center: POSITION, zoom: 13 }, { width: 390, height: 844 })).toEqual([
    POSITION,
  ]);
});
