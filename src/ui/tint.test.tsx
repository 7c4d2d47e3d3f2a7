import { getContrast } from 'color2k';

import { PALETTE } from '../schedule/palette';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { getTint } from './tint';

const MIN_CONTRAST = 4.5;

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('in the %s theme', (_name, theme) => {
  test.each([...Object.values(PALETTE), '#000000', '#FFFFFF', '#FFFF00', '#0000FF'])(
    'text on a block of %s has enough contrast',
    (colorHex) => {
      const { fill, text } = getTint(colorHex, theme);
      expect(getContrast(fill, text)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});
