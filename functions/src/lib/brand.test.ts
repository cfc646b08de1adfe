import { colors, headerGradientColors } from '../../../src/theme/colors';
import { logoPaths } from '../../../src/theme/logoPaths';
import { COLORS, LOGO_PATHS } from './brand';

test('COLORS are the app’s tokens', () => {
  expect({ ...colors, headerGradient: headerGradientColors.emerald }).toMatchObject(COLORS);
});

test('LOGO_PATHS are the app’s mark', () => {
  expect(LOGO_PATHS).toEqual(logoPaths);
});
