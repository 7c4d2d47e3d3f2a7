import { alignExample } from '../../model/data/alignExample';
import { parseExample } from '../../model/data/examples';
import { resolveDraft } from '../../src/requests/resolve/resolveDraft';
import { isDateInRange } from '../../src/schedule/dates';
import { createRequestContext, createTeam } from './mentions';

const PRESETS = [
  { id: 'early', name: 'Early', start: '06:00', end: '14:00', breakRange: null },
  { id: 'night-a', name: 'Night A', start: '20:00', end: '04:00', breakRange: null },
  { id: 'night-b', name: 'Night B', start: '23:30', end: '07:30', breakRange: null },
];

/** Reads "Ana 15 09:00-17:00", then optionally "pending" or "break". Days are in January 2027. The id is the text. */
function parseShift(text) {
  const [employeeId, day, hours, flag] = text.split(' ');
  const [start, end] = hours === 'off' ? [null, null] : hours.split('-');
  const kind = [hours, flag].find((word) => word === 'off' || word === 'break') ?? 'work';
  return {
    id: text,
    employeeId,
    date: `2027-01-${day}`,
    start,
    end,
    kind,
    status: flag === 'pending' ? flag : 'confirmed',
  };
}

/**
 * The draft of a row in the notation of the training examples, as if the model had given its plan.
 * Today is Wednesday 13 January 2027.
 */
export function prepareRow(
  row,
  { team = createTeam(['Ana', 'Ben', 'Carla']), shifts = [], unsureParts = [] } = {},
) {
  const context = createRequestContext('en', { team, presets: PRESETS });
  const loadShifts = (employeeIds, range) =>
    shifts
      .map(parseShift)
      .filter((shift) => employeeIds.includes(shift.employeeId) && isDateInRange(shift.date, range));
  const { text, mentions, plan } = alignExample(parseExample(row), context);
  const draft = { text, detectedLang: 'en', mentions, sureSteps: plan, unsureParts, answers: {}, edits: {} };
  return { draft, context, loadShifts };
}

export async function resolveRow(row, options) {
  const { draft, context, loadShifts } = prepareRow(row, options);
  const result = await resolveDraft(draft, context, loadShifts);
  const resolveAgain = async (changedDraft) =>
    (await resolveDraft(changedDraft, context, loadShifts)).proposal;
  return { ...result, ...result.proposal, resolveAgain };
}

/** "set_shift Ana 15 09:00-17:00", with "?kind" at the end for a question. */
export function describeLines(lines) {
  return lines.map(({ operation, question }) => {
    const { action, mode, employeeId, employeeRef, otherEmployeeId, date, start, end, status } =
      operation ?? {};
    const hours = start && `${start}-${end}`;
    return [
      mode ?? action,
      employeeId ?? employeeRef,
      otherEmployeeId,
      date?.slice(-2),
      hours,
      status === 'pending' && status,
      question && `?${question.kind}`,
    ]
      .filter(Boolean)
      .join(' ');
  });
}
