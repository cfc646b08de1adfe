import { frameCamera, getVisibleBounds, getVisibleCenter, limitCamera } from './mapCamera';

const ISTANBUL = { lat: 41.02, lng: 28.98 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const VIEWPORT = {
  size: { width: 390, height: 844 },
  insets: { top: 0, bottom: 0 },
  areas: [{ west: 28.9, south: 40.97, east: 29.06, north: 41.06, maxZoom: 14 }],
};

test('frameCamera shows one position in a covered city at zoom 13', () => {
  expect(frameCamera([ISTANBUL], VIEWPORT).zoom).toBe(13);
});

test('frameCamera stops at zoom 10 outside the covered areas', () => {
  expect(frameCamera([BERLIN], VIEWPORT).zoom).toBe(10);
});

test('frameCamera zooms out until all positions fit', () => {
  expect(frameCamera([ISTANBUL, BERLIN], VIEWPORT).zoom).toBe(4);
});

test('frameCamera keeps the first position when no zoom fits all', () => {
  const camera = frameCamera([ISTANBUL, { lat: 37.77, lng: -122.42 }], VIEWPORT);

  expect(camera.center.lng).toBeCloseTo(28.98);
});

test('frameCamera centres a position in the part that a panel leaves uncovered', () => {
  const insets = { top: 100, bottom: 400 };

  const camera = frameCamera([ISTANBUL], { ...VIEWPORT, insets });

  expect(camera.center.lat).toBeCloseTo(41.0006, 3);
  expect(getVisibleCenter(camera, insets).lat).toBeCloseTo(41.02, 5);
});

test('limitCamera zooms out after a pan out of the covered area', () => {
  expect(limitCamera({ center: { lat: 41, lng: 29.2 }, zoom: 14 }, VIEWPORT).zoom).toBe(10);
});

test('getVisibleBounds leaves out what a panel covers', () => {
  const viewport = { size: { width: 512, height: 512 }, insets: { top: 0, bottom: 256 } };

  expect(getVisibleBounds({ center: { lat: 0, lng: 0 }, zoom: 4 }, viewport)).toMatchObject({
    west: -22.5,
    south: 0,
    east: 22.5,
  });
});

test('getVisibleBounds has a west greater than its east across the antimeridian', () => {
  const viewport = { size: { width: 512, height: 512 }, insets: { top: 0, bottom: 0 } };

  expect(getVisibleBounds({ center: { lat: 0, lng: 180 }, zoom: 4 }, viewport)).toMatchObject({
    west: 157.5,
    east: -157.5,
  });
});
