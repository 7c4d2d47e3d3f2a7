import { readFileSync } from 'node:fs';

import Joi from 'joi';

import { LANGUAGES, type Language } from '../../src/schedule/languages';
import type { IsoDate, Operation, ShiftStatus, TimeRange, WeekStart } from '../../src/schedule/types';
import { isValidDate } from '../../src/schedule/dates';

/** An operation as cases and answers write it. docs/requests.md defines the format. */
export interface CaseOperation extends Partial<TimeRange> {
  action: Operation['action'];
  employee: string | null;
  unknown?: string;
  date: IsoDate;
  other?: string | null;
  mode?: Operation['mode'];
  status?: ShiftStatus;
}

/** The part of a case that the reader may see. */
export interface CaseInput {
  id: string;
  lang: Language;
  today: IsoDate;
  weekStart: WeekStart;
  team: { name: string; aliases?: string[] }[];
  presets?: (TimeRange & { name: string })[];
  shifts?: (TimeRange & { employee: string; date: IsoDate; status?: ShiftStatus })[];
  text: string;
}

export interface Case extends CaseInput {
  tags: string[];
  expect: CaseOperation[];
}

export interface CaseAnswer {
  id: string;
  operations: CaseOperation[];
  /** Present when a line waits for an answer. */
  asks?: true;
  /** Present when the request was refused or the model failed. */
  error?: string;
  ms: number;
}

const caseInputSchema = Joi.object({
  id: Joi.string().required(),
  lang: Joi.valid(...LANGUAGES).required(),
  today: Joi.string()
    .custom((date: string, helpers) => (isValidDate(date) ? date : helpers.error('any.invalid')))
    .required(),
  weekStart: Joi.valid('mon', 'sun').required(),
  team: Joi.array()
    .items({ name: Joi.string().required(), aliases: Joi.array().items(Joi.string()) })
    .required(),
  text: Joi.string().allow('').required(),
}).prefs({ allowUnknown: true });

/** Throws an error that names the first line which is not a case. */
export function readCaseFile<Row extends CaseInput = Case>(path: string): Row[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      if (line.trim() === '') return [];
      try {
        return Joi.attempt(JSON.parse(line.trim()), caseInputSchema) as Row;
      } catch (error) {
        const cause = Joi.isError(error) ? error.details[0]?.message : String(error);
        throw new Error(`${path}:${index + 1} is not a case: ${cause}`);
      }
    });
}
