import { containsContactDetails } from './containsContactDetails';

test.each([
  'Write to ana.b+books@example.co.uk',
  'call 555-0142',
  'Text me: (415) 555-0142',
  '+90 532 123 45 67',
  '(2025) 550 142',
  '06.12.34.56.78',
  'ISBN 9780141439471, or ring 07700 900123',
])('detects contact details in %j', (text) => {
  expect(containsContactDetails(text)).toBe(true);
});

test.each([
  'I agree with @elif.reads',
  '1984 beats Fahrenheit 451',
  'ISBN 978-0-14-143947-1',
  'Mary Shelley (1797-1851)',
  '1984 (1949)',
  'Fahrenheit 451 (1953)',
  '2666 (2004) and 11.22.63 (2011)',
  'My best years: 2019 2021 2024',
  'ISBN 0-14-143947-5',
  'See pages 1020-1045',
  'We meet on 2027-03-14, or on 21.03.2027',
  'It sold 1,000,000 copies',
])('detects none in %j', (text) => {
  expect(containsContactDetails(text)).toBe(false);
});
