import { containsLink, parseMapLocation } from './parseMapLocation';

const LEEDS = { lat: 53.796, lng: -1.548 };

test.each([
  '53.8003, -1.5487',
  ' 53.8003 -1.5487\n',
  '(53.8003, −1.5487)',
  '53,8003, -1,5487',
  '53.8003° N, 1.5487° W',
  '53,80030° N, 1,54870° W',
  `53°48'01.1"N 1°32'55.3"W`,
  '9C5WRF22+4G',
  'rf22+4g',
  'RF22+4G near Leeds',
  'RF22+4GC Leeds, United Kingdom',
  'https://plus.codes/9C5WRF22+4G',
  'geo:53.8003,-1.5487',
  'geo:0,0?q=53.8003,-1.5487(Library)',
  'https://www.google.com/maps/@53.8003,-1.5487,17z',
  'https://www.google.com/maps/place/Library/@53.81,-1.56,15z/data=!4m6!8m2!3d53.8003!4d-1.5487!16s',
  'https://www.google.com/maps/search/?api=1&query=53.8003%2C-1.5487',
  'https://www.google.com/maps/search/53.8003,+-1.5487?entry=tts',
  'https://www.google.com/maps/dir/53.7,-1.4/53.8003,-1.5487/@53.75,-1.47,12z',
  'https://www.google.com/maps/place/53%C2%B048%2701.1%22N+1%C2%B032%2755.3%22W',
  'maps.google.com/?q=53.8003,-1.5487',
  'Leeds Central Library\nhttps://maps.apple.com/?address=Calverley%20St&ll=53.8003,-1.5487&q=Library',
  'https://maps.apple.com/place?coordinate=53.8003,-1.5487&name=Library%E2%80',
  'https://www.openstreetmap.org/?mlat=53.8003&mlon=-1.5487#map=12/53.7/-1.4',
  'https://www.openstreetmap.org/#map=19/53.8003/-1.5487',
  'https://www.bing.com/maps?cp=53.8003%7E-1.5487&lvl=16',
  'https://yandex.com/maps/?ll=-1.5487%2C53.8003&z=17',
])('parseMapLocation reads %j', (text) => {
  const position = parseMapLocation(text, LEEDS);

  expect([position?.lat.toFixed(3), position?.lng.toFixed(3)]).toEqual(['53.800', '-1.549']);
});

test.each([
  '',
  'Leeds Central Library',
  '14, 16',
  '53.8003',
  '91.5, 10.5',
  `53°78'01.1"N 1°32'55.3"W`,
  '9C5W0000+',
  'https://maps.app.goo.gl/RF22x4GabcDEF',
  'https://www.google.com/maps/search/?api=1&query=Leeds+Library',
  'https://www.google.com/maps/dir/York/Leeds/@53.9,-1.3,10z',
  'geo:0,0?q=Leeds+Library',
  `53.8003, -1.5487${' '.repeat(2000)}`,
])('parseMapLocation finds no position in %j', (text) => {
  expect(parseMapLocation(text, LEEDS)).toBeNull();
});

test('a short plus code needs a reference point', () => {
  expect(parseMapLocation('RF22+4G', null)).toBeNull();
});

test('a short plus code is completed across the edge of the reference cell', () => {
  expect(parseMapLocation('RF22+4G', { lat: 54.05, lng: -1.5 })?.lat).toBeCloseTo(53.8, 2);
});

test.each([
  ['https://maps.app.goo.gl/abc', true],
  ['maps.app.goo.gl/abc', true],
  ['St. Mary’s Hall', false],
])('containsLink(%j) is %s', (text, expectedResult) => {
  expect(containsLink(text)).toBe(expectedResult);
});
