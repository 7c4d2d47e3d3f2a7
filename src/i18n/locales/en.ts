import * as calendar from './en/calendar';
import * as command from './en/command';
import * as common from './en/common';
import * as files from './en/files';
import * as settings from './en/settings';
import * as share from './en/share';
import * as spreadsheet from './en/spreadsheet';
import * as team from './en/team';

/** The source catalogue. Each export of a file under en/ is one top-level section. */
export const en = {
  ...common,
  ...calendar,
  ...command,
  ...team,
  ...settings,
  ...files,
  ...share,
  ...spreadsheet,
} as const;
