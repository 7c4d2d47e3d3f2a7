import { ModelSession } from '../../src/requests/inference/modelSession';
import type { RequestContext } from '../../src/requests/mentions';
import type { LoadShifts, ProposalLine, ReadResult } from '../../src/requests/proposal';
import { readRequest } from '../../src/requests/readRequest';
import { isDateInRange } from '../../src/schedule/dates';
import { nodeLlamaEngine } from '../llama/nodeEngine';
import type { CaseAnswer, CaseInput, CaseOperation } from './cases';

/** A general model on one thread can need longer than the app allows, and is still to be measured. */
const MEASURING_TIMEOUT_MS = 600_000;

/** A member's id is their index in the case's team. */
function createCaseContext({ today, weekStart, lang, team, presets = [] }: CaseInput): RequestContext {
  return {
    today,
    weekStart,
    language: lang,
    detectLanguage: true,
    region: null,
    team: team.map(({ name, aliases = [] }, index) => ({
      id: String(index),
      name,
      aliases,
      archived: false,
    })),
    presets: presets.map((preset, index) => ({ ...preset, id: String(index), breakRange: null })),
  };
}

function createCaseCalendar({ team, shifts = [] }: CaseInput): LoadShifts {
  const rows = shifts.map(({ employee, date, start, end, status = 'confirmed' }, index) => {
    const employeeId = String(team.findIndex(({ name }) => name === employee));
    return { id: String(index), employeeId, date, start, end, status, kind: 'work' as const };
  });
  return (employeeIds, range) =>
    rows.filter((row) => employeeIds.includes(row.employeeId) && isDateInRange(row.date, range));
}

/** Null for a line that waits for an answer. An unknown name alone does not hold a line back. */
function toCaseOperation({ operation, question }: ProposalLine, { team }: CaseInput): CaseOperation | null {
  if (!operation?.date || (question && question.kind !== 'unknownPerson')) return null;
  const { action, employeeId, otherEmployeeId, date, start, end, mode, status } = operation;
  if ((action === 'set_shift' || action === 'set_break') && !(start && end)) return null;
  const getName = (id: string | null): string | null =>
    id === null ? null : (team[Number(id)]?.name ?? null);
  return {
    action,
    employee: getName(employeeId),
    ...(question && { unknown: question.name }),
    date,
    ...(start && end && { start, end }),
    ...(mode && { other: getName(otherEmployeeId), mode }),
    ...(status === 'pending' && { status }),
  };
}

function formatAnswer(input: CaseInput, result: ReadResult, ms: number): CaseAnswer {
  if (result.status === 'failed') return { id: input.id, operations: [], error: result.reason, ms };
  const operations = result.proposal.lines.map((line) => toCaseOperation(line, input));
  return {
    id: input.id,
    operations: operations.filter((operation) => operation !== null),
    ...(operations.includes(null) && { asks: true }),
    ms,
  };
}

/** `ms` runs from the text to the proposal, with the model already loaded. */
async function answerCase(input: CaseInput, session: ModelSession): Promise<CaseAnswer> {
  await session.preloadModel();
  const startTime = performance.now();
  const result = await readRequest(input.text, createCaseContext(input), {
    session,
    loadShifts: createCaseCalendar(input),
  });
  return formatAnswer(input, result, Math.round((performance.now() - startTime) * 10) / 10);
}

/** Sends each case, in order, through the app's reading code and the model at `modelPath`. */
export async function answerCases<Row extends CaseInput>(
  cases: readonly Row[],
  modelPath: string,
  onAnswer: (answer: CaseAnswer, testCase: Row) => void,
): Promise<void> {
  const session = new ModelSession({ engine: nodeLlamaEngine, modelPath, timeoutMs: MEASURING_TIMEOUT_MS });
  try {
    for (const testCase of cases) {
      const answer = await answerCase(testCase, session);
      if (answer.error === 'loadFailed') throw new Error(`${modelPath} cannot be loaded as a GGUF model`);
      onAnswer(answer, testCase);
    }
  } finally {
    await session.release();
  }
}
