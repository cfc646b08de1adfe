import { convertBoundsToCamera, convertCameraToRegion, convertRegionToCamera } from './mapRegion';

const SIZE = { width: 512, height: 512 };

test('a view 2 tiles wide spans 45° at zoom 4', () => {
  expect(convertCameraToRegion({ center: { lat: 0, lng: 0 }, zoom: 4 }, SIZE).longitudeDelta).toBe(
    45,
  );
});

test('a square view spans half as many degrees of latitude as of longitude at 60° north', () => {
  const region = convertCameraToRegion({ center: { lat: 60, lng: 25 }, zoom: 13 }, SIZE);

  expect(region.latitudeDelta / region.longitudeDelta).toBeCloseTo(0.5);
});

test.each([45, -315])('a longitude span of %d° is zoom 4', (longitudeDelta) => {
  const region = { latitude: 0, longitude: 179, latitudeDelta: 40, longitudeDelta };

  expect(convertRegionToCamera(region, SIZE)).toEqual({ center: { lat: 0, lng: 179 }, zoom: 4 });
});

test('the middle of a view from the equator to 66.5° north is at 41° north', () => {
  const region = { latitude: 33.257, longitude: 45, latitudeDelta: 66.514, longitudeDelta: 90 };

  expect(convertBoundsToCamera(region, SIZE).center.lat).toBeCloseTo(40.98, 1);
});
