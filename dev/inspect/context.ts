import { readFile } from 'node:fs/promises';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Joi from 'joi';

import { FIELD_SCHEMAS } from '../../src/formats/fieldSchemas';
import { toIsoDate } from '../../src/schedule/dates';
import { type Language, LANGUAGES } from '../../src/schedule/languages';
import type { IsoDate, Preset } from '../../src/schedule/types';

/** What the app would take from its settings, its presets and the device when it reads a spreadsheet. */
export interface InspectContext {
  lang: Language;
  region: string | null;
  today: IsoDate;
  presets: Pick<Preset, 'name' | 'start' | 'end'>[];
}

const CONTEXT_SCHEMA = Joi.object<InspectContext>({
  lang: Joi.string()
    .replace(/-.*/, '')
    .valid(...LANGUAGES)
    .default('en'),
  region: Joi.string().uppercase().allow(null).default(null),
  today: FIELD_SCHEMAS.date.default(() => toIsoDate(new Date())),
  presets: Joi.array()
    .items({
      name: Joi.string().required(),
      start: FIELD_SCHEMAS.time.required(),
      end: FIELD_SCHEMAS.time.required(),
    })
    .default([]),
});

/** Without `path` every key has its default. */
export async function readContext(path?: string): Promise<InspectContext> {
  const json: unknown = path === undefined ? {} : JSON.parse(legacyHookDecode(await readFile(path)));
  const result = CONTEXT_SCHEMA.validate(json, { stripUnknown: { objects: true } });
  if (result.error) throw new Error(`--context ${path}: ${result.error.message}`);
  return result.value;
}
