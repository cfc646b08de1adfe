import { clusterPins, selectNextPin } from './mapPin';

const GALATA = { id: 'galata', label: 'Galata', lat: 41.0238, lng: 28.9735 };
const MODA = { id: 'moda', label: 'Moda', lat: 40.98, lng: 29.025 };

test('clusterPins merges pins that would overlap', () => {
  expect(clusterPins([GALATA, MODA], 6)).toEqual([[GALATA, MODA]]);
});

test('clusterPins separates the same pins at city zoom', () => {
  expect(clusterPins([GALATA, MODA], 12)).toEqual([[GALATA], [MODA]]);
});

test.each([
  [null, 'galata'],
  ['galata', 'moda'],
  ['moda', 'galata'],
])('selectNextPin goes from %s to %s', (selectedPinId, expectedPinId) => {
  expect(selectNextPin([GALATA, MODA], selectedPinId).id).toBe(expectedPinId);
});
