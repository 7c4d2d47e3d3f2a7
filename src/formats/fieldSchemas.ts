import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import Joi from 'joi';

import { isDateInRange, isValidDate } from '../schedule/dates';
import { countCharacters, MAX_NOTE_LENGTH } from '../schedule/limits';
import { validateName } from '../schedule/names';
import { ALL_DATES } from '../schedule/snapshot';
import { isValidTime } from '../schedule/times';
import type { Timestamp } from '../schedule/types';

const MAX_ID_LENGTH = 500;
/** SQLite does not give back an unpaired surrogate as it was written. */
const STORABLE_TEXT = /^\P{Cs}*$/u;

function createTextSchema(isValidText: (text: string) => boolean): Joi.StringSchema {
  return Joi.string().custom((text: string, helpers) =>
    isValidText(text) ? text : helpers.error('any.invalid'),
  );
}

function isStorableDate(text: string): boolean {
  return isValidDate(text) && isDateInRange(text, ALL_DATES);
}

/** Any ISO 8601 spelling becomes the one that is stored, since timestamps are compared as text. */
function toTimestamp(text: string): Timestamp | null {
  const instant = parseISO(text);
  if (!isStorableDate(text.slice(0, 10)) || !isValid(instant)) return null;
  const timestamp = instant.toISOString();
  return isStorableDate(timestamp.slice(0, 10)) ? timestamp : null;
}

/** The values that roster and backup files have in common. */
export const FIELD_SCHEMAS = {
  text: Joi.string().pattern(STORABLE_TEXT).allow(''),
  // A NUL would end the id where it is bound as a parameter.
  id: createTextSchema((text) => !text.includes('\0'))
    .max(MAX_ID_LENGTH)
    .pattern(STORABLE_TEXT),
  name: createTextSchema((text) => validateName(text) === null).pattern(STORABLE_TEXT),
  colorHex: Joi.string().pattern(/^#([\da-f]{3}){1,2}$/i),
  date: createTextSchema(isStorableDate),
  time: createTextSchema(isValidTime),
  timestamp: Joi.string().custom(
    (text: string, helpers) => toTimestamp(text) ?? helpers.error('any.invalid'),
  ),
  kind: Joi.valid('work', 'break', 'off'),
  status: Joi.valid('confirmed', 'pending'),
  note: createTextSchema((text) => countCharacters(text) <= MAX_NOTE_LENGTH)
    .pattern(STORABLE_TEXT)
    .allow(''),
};
