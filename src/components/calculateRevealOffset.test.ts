import { calculateRevealOffset } from './calculateRevealOffset';

test('calculateRevealOffset returns null for an input inside the viewport', () => {
  expect(calculateRevealOffset({ top: 300, height: 52 }, { top: 200, height: 300 })).toBeNull();
});

test('calculateRevealOffset reveals an input below the viewport with its error line', () => {
  expect(calculateRevealOffset({ top: 500, height: 52 }, { top: 0, height: 300 })).toBe(284);
});

test('calculateRevealOffset keeps the label of an input that is taller than the viewport', () => {
  expect(calculateRevealOffset({ top: 500, height: 208 }, { top: 0, height: 150 })).toBe(468);
});
