export const share = {
  title: 'Share week',
  employeeCount_one: '{{count}} person',
  employeeCount_other: '{{count}} people',
  forAnyone: 'No app needed',
  forAppUsers: 'For coworkers who have this app',
  fileHint: 'They open the file, and the whole team’s week appears in their app.',
  shareFile: 'Share file',
  format: {
    picture: 'Picture',
    pdf: 'PDF to print',
    message: 'Text message',
    changes: 'What changed',
    calendar: 'Calendar file',
    payroll: 'Payroll',
  },
  formatHint: {
    picture: 'For the team chat',
    pdf: 'For the wall, up to six weeks',
    message: 'For a text or an email',
    changes: 'For people who already have this week',
    calendar: 'For Apple, Google or Outlook calendars',
    payroll: 'For whoever pays wages: Excel or CSV',
  },
  /** The label of a choice between the whole team and one person. */
  audience: 'Whose shifts',
  wholeTeam: 'Whole team',
  teamName: 'Team name',
  teamNameHint: 'Shown on what you share.',
  noTeamName: 'Not set',
  includeNotes: 'Include notes',
  weekCount: 'Weeks',
  preview: 'Preview',
  showMore: 'Show more',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  submit: 'Share',
  submitPicture: 'Share picture {{number}} of {{total}}',
  splitHint: 'A big team goes out as several pictures, so that each stays readable in a chat.',
  copy: 'Copy text',
  copied: 'Copied',
  empty: 'No shifts to share',
  emptyHint: 'Add shifts first, or choose other dates or people.',
  failed: 'Couldn’t share it. Free some storage and try again.',
  calendarHint: 'A calendar file is a copy. A shift that you remove later stays in that calendar.',
  /** The label of a choice among the times at which the week was shared. */
  since: 'Since',
  neverShared: 'Not shared yet',
  neverSharedHint: 'Share these shifts first. What you change after that is listed here.',
  unchanged: 'Nothing has changed',
  unchangedHint: 'These shifts are the same as when you shared them.',
} as const;

/** Text inside the pictures, PDFs, messages and calendar events that staff receive. */
export const exported = {
  /** The heading when the team has no name. */
  untitled: 'Shifts',
  madeAt: 'Made {{time}}',
  page: '{{number}} of {{total}}',
  /** The legend for the mark on a night shift. */
  night: 'Night: ends the next day',
  breakStart: 'Break starts',
  changes: 'Changes since {{time}}',
  noShift: 'No shift',
} as const;

export const payroll = {
  range: { thisWeek: 'This week', lastWeek: 'Last week', thisMonth: 'This month', lastMonth: 'Last month' },
  tooLong: 'Choose one year or less.',
  fileType: 'File type',
  includePay: 'Include pay',
  pending_one: '{{count}} pending shift is included. The totals list its hours separately too.',
  pending_other: '{{count}} pending shifts are included. The totals list their hours separately too.',
  missingRates_one: '{{count}} person has no pay rate, so their pay is left empty.',
  missingRates_other: '{{count}} people have no pay rate, so their pay is left empty.',
  totalsHint: 'Hours are without breaks. The file also has a row for each shift.',
  /** Names of Excel sheets: different from each other, at most 31 characters, and none of : \ / ? * [ ] */
  sheet: { shifts: 'Shifts', totals: 'Totals' },
  column: {
    hours: 'Paid hours',
    breakMinutes: 'Break (min)',
    breakTimes: 'Break times',
    shiftCount: 'Shifts',
    pendingHours: 'Of which pending',
    rate: 'Hourly rate',
    pay: 'Pay',
  },
} as const;
