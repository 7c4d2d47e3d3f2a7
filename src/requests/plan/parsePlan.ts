import Joi from 'joi';

import { isValidStep } from './step';
import { ACTIONS, KEYWORDS, type Label, type Plan } from './vocabulary';

const wordSchema = Joi.string().valid(...ACTIONS, ...KEYWORDS, Joi.in('$labels'));

const stepSchema = Joi.array()
  .items(wordSchema)
  .custom((words: string[], helpers) => (isValidStep(words) ? words : helpers.error('any.invalid')));

const planSchema = Joi.array().items(stepSchema).required();

/** Null unless `output` is a well-formed plan that refers only to `labels`. */
export function parsePlan(output: string, labels: readonly Label[]): Plan | null {
  let plan: unknown;
  try {
    plan = JSON.parse(output);
  } catch {
    return null;
  }
  const { error } = planSchema.validate(plan, { convert: false, context: { labels } });
  return error ? null : (plan as Plan);
}
