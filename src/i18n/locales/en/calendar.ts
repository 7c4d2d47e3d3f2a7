export const shift = {
  kind: { work: 'Work', break: 'Break', off: 'Off' },
  /** In the middle of a screen reader's sentence. */
  spoken: { work: 'work', break: 'break', off: 'off', pending: 'pending', hours: '{{start}} to {{end}}' },
  status: { confirmed: 'Confirmed', pending: 'Pending' },
  source: { ai: 'AI', manual: 'Manual', import: 'Import' },
  field: {
    employee: 'Employee',
    date: 'Date',
    kind: 'Kind',
    start: 'Start',
    end: 'End',
    status: 'Status',
    source: 'Source',
    note: 'Note',
    role: 'Role',
  },
  anyRole: 'Any role',
  open: 'Open shift',
  openShifts: 'Open shifts',
  count_one: '{{count}} shift',
  count_other: '{{count}} shifts',
} as const;

export const finding = {
  missingTimes: 'Choose a start and an end time.',
  tooLong: 'That is {{duration}}. A shift can last 16 hours at most.',
  overlap: 'Overlapping shifts: {{shifts}}. Change or remove one.',
  workOnDayOff: 'Work on a day off. Remove one of the two.',
  offRemovesShifts: 'Removes {{shifts}}',
  workReplacesOff: 'Replaces the day off on {{date}}',
  breakOutsideWork: 'This break is outside a shift, so it stays pending.',
  shortRest: 'Only {{duration}} of rest between shifts',
  consecutiveDays_one: '{{count}} day in a row',
  consecutiveDays_other: '{{count}} days in a row',
  weeklyHours: '{{duration}} this week, over the limit',
  overContract: '{{duration}} this week, over contract',
  unavailable: 'Not available at this time',
  wrongRole: 'Doesn’t have the role for this shift',
  requestedOff: 'Asked for the day off',
} as const;

export const week = {
  title: 'Week',
  previous: 'Previous week',
  next: 'Next week',
  jump: 'Go to a week',
  jumpFrom: '{{range}}. Go to a week',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  team: 'Employees',
  share: 'Share',
  settings: 'Settings',
  /** Toolbar captions: about ten letters fit. */
  paint: 'Paint',
  copy: 'Copy',
  check: 'Check',
  undo: 'Undo the last change',
  redo: 'Redo the last change',
  emptyTitle: 'Who’s on your team?',
  emptyMessage: 'Add people one by one or paste a list of names. Then tap a day to give them a shift.',
  addFirstEmployee: 'Add your first employee',
  emptyWeek: 'No shifts yet. Tap a day, paint, or copy another week.',
  emptyCell: 'add a shift',
  headcount: '{{date}}, working: {{headcount}}',
  headcountOfNeed: '{{date}}, working: {{headcount}}, needed: {{required}}',
  understaffed: 'short of staff',
  hasWarning: 'has a warning',
  proposed: 'Proposed: {{shift}}',
  archived: 'Archived',
  labourCost: 'Cost {{amount}}',
  eraser: 'Eraser',
  paintHint: 'Pick one, then tap the days.',
  editPresets: 'Presets',
} as const;

export const problems = {
  title: 'To check',
  open_one: 'Check: {{count}} item',
  open_other: 'Check: {{count}} items',
  emptyTitle: 'All clear',
  emptyMessage: 'No warnings, open shifts or pending entries this week.',
  understaffed: 'Scheduled: {{scheduled}} of {{required}}',
  pending: 'Pending: {{hours}}',
  unassigned: 'Nobody has {{hours}} yet',
} as const;

export const entry = {
  addTitle: 'New entry',
  editTitle: 'Edit entry',
  endsNextDay: 'Ends next day?',
  endsNextDayMessage: '{{start}} to {{end}} on {{date}} is {{duration}}.',
  noteTooLong: 'Use 200 characters or fewer.',
  markOffTitle: 'Mark {{name}} off?',
  findCover: 'Find cover',
  keepAsOpen: 'Keep as open shifts',
  replaceOffTitle: 'Replace the day off?',
  replace: 'Replace',
  notPossible: 'That can’t be saved',
} as const;

export const detail = {
  confirm: 'Mark confirmed',
  swap: 'Swap',
  markOff: 'Mark off',
  moveOrCopy: 'Move or copy',
  move: 'Move',
  copy: 'Copy',
  moveTarget: 'To {{name}}, {{date}}',
  addBreak: 'Add a break',
  addShift: 'Add a shift this day',
} as const;

export const swap = {
  title: 'Swap with',
  exchange: 'Exchange for {{hours}}',
  exchangeWith: 'Exchange for {{hours}} with {{name}}',
  reassign: 'Reassign',
  reassignTo: 'Reassign to {{name}}',
  nobody: 'Add another employee to swap shifts.',
} as const;

export const cover = {
  title: 'Who can cover?',
  free: 'Free',
  alsoWorking: 'Also works {{hours}}',
  rested: 'Rested',
  rightRole: 'Right role',
  underContract: '{{duration}} under contract',
  scheduled: '{{duration}} this week',
  best: 'Best fit',
  leaveOpen: 'Leave as an open shift',
  nobody: 'Everyone else is off or already working then.',
} as const;

export const preview = {
  hours: 'Hours afterwards, {{range}}',
  warnings: 'Warnings',
  understaffed: 'Short of staff afterwards',
  more: 'And {{number}} more',
} as const;
