import * as calendar from './en/calendar';
import * as common from './en/common';
import * as settings from './en/settings';

/** The source catalogue. Each export of a file under en/ is one top-level section. */
export const en = {
  ...common,
  ...calendar,
  ...settings,
} as const;
