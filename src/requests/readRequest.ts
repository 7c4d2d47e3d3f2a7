import { countCharacters, MAX_REQUEST_LENGTH } from '../schedule/limits';
import { RequestError } from './failure';
import { generatePlans } from './inference/generatePlans';
import { interpretPlans } from './inference/interpretPlans';
import type { LoadedModel, ModelSession } from './inference/modelSession';
import { createEffectLister } from './inference/stepEffects';
import type { RequestContext } from './mentions';
import { MAX_MENTION_COUNT, type Plan } from './plan/vocabulary';
import { prepareRequest, type Section } from './prepareRequest';
import type { Draft, Interpretation, LoadShifts, ReadResult } from './proposal';
import { getPlausibility } from './resolve/plausibility';
import { resolveDraft } from './resolve/resolveDraft';

export interface ReadOptions {
  session: ModelSession;
  loadShifts: LoadShifts;
  /** Aborting gives the failure `cancelled` at once. */
  signal?: AbortSignal;
}

async function readSection(
  model: LoadedModel,
  { text, pattern, mentions, requestLabels }: Section,
  context: RequestContext,
  loadShifts: LoadShifts,
): Promise<Interpretation> {
  const scope = { draft: { text, mentions, answers: {} }, context };
  const plans = await generatePlans(model, pattern, mentions, (plan) =>
    getPlausibility(scope, plan, loadShifts),
  );
  const { sureSteps, unsureParts } = interpretPlans(plans, createEffectLister(scope));
  const relabelPlan = (plan: Plan): Plan =>
    plan.map((step) => step.map((word) => requestLabels.get(word) ?? word));
  return {
    sureSteps: relabelPlan(sureSteps),
    unsureParts: unsureParts.map((readings) => readings.map(relabelPlan)),
  };
}

async function readDraft(
  text: string,
  context: RequestContext,
  { session, signal, loadShifts }: ReadOptions,
): Promise<Draft> {
  if (countCharacters(text) > MAX_REQUEST_LENGTH) {
    throw new RequestError('tooLong', `text exceeds ${MAX_REQUEST_LENGTH} characters`);
  }
  const { mentions, language, sections } = prepareRequest(text, context);
  if (sections.some((section) => section.mentions.length > MAX_MENTION_COUNT)) {
    throw new RequestError('tooManyChanges', `text has ${mentions.length} mentions`);
  }

  const interpretations: Interpretation[] = [];
  await session.runTask(async (model) => {
    for (const section of sections)
      interpretations.push(await readSection(model, section, context, loadShifts));
  }, signal);
  return {
    text,
    detectedLang: language,
    mentions,
    sureSteps: interpretations.flatMap(({ sureSteps }) => sureSteps),
    unsureParts: interpretations.flatMap(({ unsureParts }) => unsureParts),
    answers: {},
    edits: {},
  };
}

/** Reads a typed or dictated request into a proposal. It writes nothing. */
export async function readRequest(
  text: string,
  context: RequestContext,
  options: ReadOptions,
): Promise<ReadResult> {
  try {
    return await resolveDraft(await readDraft(text, context, options), context, options.loadShifts);
  } catch (error) {
    if (error instanceof RequestError) return { status: 'failed', reason: error.reason };
    throw error;
  }
}
