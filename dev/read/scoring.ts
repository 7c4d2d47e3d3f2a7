import type { Case, CaseAnswer, CaseOperation } from './cases';

export type Verdict = 'right' | 'declined' | 'wrong';

export interface Outcome {
  testCase: Case;
  answer: CaseAnswer;
}

/** The share of each verdict, in percent. */
export interface Score extends Record<Verdict, number> {
  caseCount: number;
  medianMs: number;
  p95Ms: number;
}

export function describeOperation({
  action,
  employee,
  unknown,
  other,
  mode,
  date,
  start,
  end,
  status,
}: CaseOperation): string {
  const people = [employee ?? `unknown:${unknown?.toLowerCase()}`, other];
  if (mode === 'exchange') people.sort();
  return [action, mode, ...people, date, start, end, status === 'pending' && status]
    .filter(Boolean)
    .join(' ');
}

export function judgeOutcome({ testCase, answer }: Outcome): Verdict {
  const expected = new Set(testCase.expect.map(describeOperation));
  const actual = new Set(answer.operations.map(describeOperation));
  if (![...actual].every((operation) => expected.has(operation))) return 'wrong';
  if (actual.size === expected.size) return 'right';
  return actual.size === 0 || answer.asks ? 'declined' : 'wrong';
}

export function scoreOutcomes(outcomes: readonly Outcome[]): Score {
  const verdicts = outcomes.map(judgeOutcome);
  const times = outcomes.map(({ answer }) => answer.ms).sort((first, second) => first - second);
  const getShare = (verdict: Verdict): number =>
    Math.round((1000 * verdicts.filter((other) => other === verdict).length) / verdicts.length) / 10;
  const getPercentile = (fraction: number): number =>
    Math.round(times[Math.ceil(fraction * times.length) - 1] ?? 0);
  return {
    caseCount: outcomes.length,
    right: getShare('right'),
    declined: getShare('declined'),
    wrong: getShare('wrong'),
    medianMs: getPercentile(0.5),
    p95Ms: getPercentile(0.95),
  };
}
