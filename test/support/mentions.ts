import { resolveDays } from '../../src/requests/days/resolveDays';
import { findMentions } from '../../src/requests/find/findMentions';
import { listClockReadings } from '../../src/requests/hours/clockReadings';
import { resolveRange } from '../../src/requests/hours/resolveHours';
import type { DayExpression, Mention, RequestContext, TeamMember } from '../../src/requests/mentions';
import type { Language } from '../../src/schedule/languages';
import { toClockTime } from '../../src/schedule/times';

/** Today is Wednesday 13 January 2027. */
export function createRequestContext(
  language: Language,
  overrides: Partial<RequestContext> = {},
): RequestContext {
  return {
    today: '2027-01-13',
    weekStart: 'mon',
    language,
    detectLanguage: true,
    region: null,
    team: [],
    presets: [],
    ...overrides,
  };
}

/** Each entry is a name and its aliases, joined by "/". A member's id is their name. */
export function createTeam(entries: readonly string[]): TeamMember[] {
  return entries.map((entry) => {
    const [name = '', ...aliases] = entry.split('/');
    return { id: name, name, aliases, archived: false };
  });
}

/** "01-15", "01-16 01-23" or, for three or more days in a row, "01-18..01-21". The year 2027 is left out. */
export function describeDates(dates: readonly string[]): string {
  const shortDates = dates.map((date) => date.replace('2027-', ''));
  const isRun =
    dates.length > 2 &&
    Date.parse(dates.at(-1) ?? '') - Date.parse(dates[0] ?? '') === (dates.length - 1) * 86_400_000;
  return isRun ? `${shortDates[0]}..${shortDates.at(-1)}` : shortDates.join(' ');
}

function describeDays(expression: DayExpression, context: RequestContext): string {
  if (expression.kind === 'repeat' && !expression.count)
    return `every ${expression.interval ? 'other ' : ''}${expression.days}`;
  return describeDates(resolveDays({ days: [expression] }, context));
}

function describeMention(mention: Mention, context: RequestContext): string {
  switch (mention.type) {
    case 'person':
      return `${mention.isApproximate ? 'about ' : ''}${mention.employeeIds.join(' or ')}`;
    case 'stranger':
      return `stranger ${mention.name}`;
    case 'day':
      return describeDays(mention.expression, context);
    case 'hours': {
      const { range } = resolveRange(mention.from, mention.to, {
        presets: [],
        shifts: [],
        dayPart: mention.nearbyDayPart,
      });
      return `${range.start}-${range.end}`;
    }
    case 'preset':
      return `preset ${mention.presetIds.join(' or ')}`;
    case 'time':
      return toClockTime(listClockReadings(mention.time)[0] ?? NaN);
    case 'length':
      return `${mention.minutes} minutes`;
    case 'dayCount':
      return `${mention.duration.count} ${mention.duration.unit}s`;
  }
}

/** The resolved value of each mention in `text`, joined by commas. */
export function describeMentions(text: string, context: RequestContext): string {
  return findMentions(text, context)
    .mentions.map((mention) => describeMention(mention, context))
    .join(', ');
}

/** Turns a table of `|`-separated wordings by their expected description into test cases. */
export function listWordingCases(
  wordingsByExpected: Record<string, string>,
): [wording: string, expected: string][] {
  return Object.entries(wordingsByExpected).flatMap(([expected, wordings]) =>
    wordings.split('|').map((wording): [string, string] => [wording.trim(), expected]),
  );
}
