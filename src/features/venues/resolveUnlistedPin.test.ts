import { bundledGeoData, findBundledTown } from '../../../tests/support/bundledGeoData';
import { resolveUnlistedPin, type UnlistedPosition } from './resolveUnlistedPin';

const LEEDS = findBundledTown('Leeds', 'GB');
const TOWN_PIN = { lat: LEEDS.lat, lng: LEEDS.lng, isApproximate: true };

function resolveInLeeds(position: Partial<UnlistedPosition>) {
  return resolveUnlistedPin(bundledGeoData.towns, {
    town: LEEDS,
    tappedPin: null,
    positionText: '',
    ...position,
  });
}

test("without a position, the pin is the town's centre and approximate", () => {
  expect(resolveInLeeds({})).toEqual({ pin: TOWN_PIN, problem: null });
});

test('pasted coordinates give an exact pin', () => {
  expect(resolveInLeeds({ positionText: '53.8003, -1.5487' }).pin).toEqual({
    lat: 53.8003,
    lng: -1.5487,
    isApproximate: false,
  });
});

test('coordinates with 2 decimals give an approximate pin', () => {
  expect(resolveInLeeds({ positionText: '53.80, -1.55' }).pin.isApproximate).toBe(true);
});

test.each([
  { positionText: '53.9600, -1.0830' },
  { tappedPin: { lat: 53.96, lng: -1.083, isApproximate: true } },
])('%j is in another town, which is offered in place of moving the pin', (position) => {
  expect(resolveInLeeds(position)).toMatchObject({
    pin: TOWN_PIN,
    problem: { message: 'That spot is outside Leeds.', suggestedTown: { name: 'York' } },
  });
});

test('a shortened link gets a message that says how to copy a position', () => {
  expect(resolveInLeeds({ positionText: 'https://maps.app.goo.gl/Xy12' }).problem?.message).toMatch(
    /doesn’t hold a position.*press and hold/,
  );
});
