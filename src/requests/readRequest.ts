import { countCharacters, MAX_REQUEST_LENGTH } from '../schedule/limits';
import { RequestError } from './failure';
import { findMentions } from './find/findMentions';
import { generatePlans } from './inference/generatePlans';
import { interpretPlans } from './inference/interpretPlans';
import type { ModelSession } from './inference/modelSession';
import { createEffectLister } from './inference/stepEffects';
import type { RequestContext } from './mentions';
import { buildPattern, isInVocabulary, labelMentions } from './pattern';
import type { Draft, LoadShifts, ReadResult } from './proposal';
import { resolveDraft } from './resolve/resolveDraft';

export interface ReadOptions {
  session: ModelSession;
  loadShifts: LoadShifts;
  /** Aborting gives the failure `cancelled` at once. */
  signal?: AbortSignal;
}

async function readDraft(
  text: string,
  context: RequestContext,
  { session, signal }: ReadOptions,
): Promise<Draft> {
  if (countCharacters(text) > MAX_REQUEST_LENGTH) {
    throw new RequestError('tooLong', `text exceeds ${MAX_REQUEST_LENGTH} characters`);
  }
  const found = findMentions(text, context);
  const mentions = labelMentions(found.mentions);
  const labels = [...new Set(mentions.map((mention) => mention.label))];
  if (!labels.every(isInVocabulary))
    throw new RequestError('tooManyChanges', `text has ${labels.length} mentions`);

  const pattern = buildPattern(text, mentions);
  const plans = await session.runTask((model) => generatePlans(model, pattern, labels), signal);
  const interpretation = interpretPlans(plans, createEffectLister(mentions));
  return { text, detectedLang: found.language, mentions, ...interpretation, answers: {}, edits: {} };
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
