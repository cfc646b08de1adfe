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
  "Sarah's house",
  'Sarah’s place',
  'James’ house, Ludlow',
  '14 Acacia Grove',
  'No. 3 Larch Mews, Leeds',
  '12 Elm Street Leeds',
  'High Street, Ludlow',
  'Old Kent Road',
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
  'Waterstones High Street',
  'Costa, High Street',
  'Costa, 12 High Street',
  'The Red Lion, Church Lane',
  'Starbucks İstiklal Caddesi',
  '12 High Street Café',
  'Friends House',
  'Jane Austen’s House Museum',
  'Bob’s Steak House',
])('"%s" reads as a venue', (name) => {
  expect(isAddressLike(name)).toBe(false);
});
