import { weakMapMemoize } from '@reduxjs/toolkit';
import { mix } from 'color2k';
import { StyleSheet } from 'react-native';

import type { Theme } from './theme';

export interface Tint {
  fill: string;
  text: string;
}

/** A fill and a text colour with 4.5:1 contrast for any `colorHex`, since a file may bring one from outside the palette. */
export const getTint = weakMapMemoize((colorHex: string, { isDark, colors }: Theme): Tint =>
  isDark
    ? { fill: mix(colorHex, colors.surface, 0.68), text: mix(colorHex, '#FFFFFF', 0.8) }
    : { fill: mix(colorHex, colors.surface, 0.76), text: mix(colorHex, '#000000', 0.62) },
);

/** Built once for each tint, so that all of its blocks share the style objects. */
export const getTintStyles = weakMapMemoize(({ fill, text }: Tint) =>
  StyleSheet.create({
    block: { backgroundColor: fill, color: text },
    outline: { borderColor: text },
    text: { color: text },
  }),
);
