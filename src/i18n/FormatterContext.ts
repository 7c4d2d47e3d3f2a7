import { createContext, use } from 'react';

import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** `t` and the formatting functions for the interface language. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
