import { buildEvent } from '../../../tests/support/factories';
import { formatShareText } from './formatShareText';

const APP_URL = 'inkgrove://meetup/1';

test("formatShareText gives the title, the venue's time, the place and the deep link", () => {
  const event = buildEvent({ startsAt: Date.parse('2027-01-16T12:00Z') });

  expect(formatShareText(event, APP_URL).split('\n')).toEqual([
    'Monsters and makers, a meetup on Inkgrove',
    'Saturday 16 January, 15:00 Istanbul time',
    'Beyazıt Devlet Kütüphanesi, Fatih, Istanbul',
    'inkgrove://meetup/1',
  ]);
});

test("formatShareText does not label the device's time with a zone that the device lacks", () => {
  const event = buildEvent({ timeZone: 'Europe/Unknown' });

  expect(formatShareText(event, APP_URL)).not.toContain('Unknown time');
});
