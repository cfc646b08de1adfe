import { isAddressLike } from './isAddressLike';

test.each([
  '221B Baker Street',
  '12 Main St, Springfield',
  '5 Station Road',
  '40 Museum Street',
  '7 Orchard Way',
  'Park Avenue',
  'Oranienstraße 25',
  'Hauptstr. 4',
  '14 rue de Rivoli',
  'Calle Mayor 3',
  'Via Roma 10',
  'İstiklal Caddesi No: 8',
  'Moda Mah. Şair Sok. 3',
  'ул. Тверская, 7',
  '神南1丁目2-3',
  'Flat 4b',
  'My house',
  'Come to our apartment',
  'Anna’s flat',
  'Home',
])('"%s" reads as an address or a home', (name) => {
  expect(isAddressLike(name)).toBe(true);
});

test.each([
  'Baker Street Library',
  '57th Street Books',
  'St James’s Park',
  'Café 1871',
  'Pier 39',
  'Flat White',
  'Somerset House',
  'Home Sweet Home Bakery',
  'Kadıköy Halk Kütüphanesi',
  'Trafalgar Square',
  '代々木公園',
])('"%s" reads as a venue', (name) => {
  expect(isAddressLike(name)).toBe(false);
});
