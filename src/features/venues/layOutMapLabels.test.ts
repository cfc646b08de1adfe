import { projectCoordinates, type Venue } from '@inkgrove/domain';

import { layOutMapLabels } from './layOutMapLabels';

const POSITION = { lat: 41.02, lng: 28.98, timeZone: 'Europe/Istanbul' };
const MUSEUM: Venue = { ...POSITION, name: 'SALT Galata', type: 'museum', area: 'Istanbul' };
const CITY = { ...POSITION, name: 'Istanbul', population: 15_000_000 };
const DISTRICT = { ...POSITION, name: 'Karaköy', population: 0 };
const NO_CONTENT = { pins: [], venues: [], towns: [], coveredRectangles: [] };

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

test('the name of the town under a pin moves below it', () => {
  const { townLabels } = layOutMapLabels({ ...NO_CONTENT, pins: [POSITION], towns: [CITY] }, 10);

  expect(townLabels).toMatchObject([{ town: CITY, offsetY: 46 }]);
});

test('no name is drawn under the credit', () => {
  const { x, y } = projectCoordinates(CITY, 10);
  const credit = { left: x, top: y, right: x + 200, bottom: y + 16 };

  const labels = layOutMapLabels({ ...NO_CONTENT, towns: [CITY], coveredRectangles: [credit] }, 10);

  expect(labels.townLabels).toEqual([]);
});
