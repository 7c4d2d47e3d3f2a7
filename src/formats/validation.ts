import type Joi from 'joi';

import { MAX_SHIFT_MINUTES, truncateText } from '../schedule/limits';
import { isTimed } from '../schedule/shifts';
import { getWallClockMinutes } from '../schedule/times';
import type { Shift } from '../schedule/types';
import { type RefusalCause, RefusalError } from './refusal';

const MAX_QUOTED_LENGTH = 40;

/** Without coercion, so that "1" is not 1. Keys are required unless their schema says otherwise. */
const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  convert: false,
  allowUnknown: true,
  presence: 'required',
  errors: { render: false },
};

/** A value from a file, short enough for a message. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'object' && value !== null) return Array.isArray(value) ? '[…]' : '{…}';
  return truncateText(String(value), MAX_QUOTED_LENGTH);
}

function toRefusalCause(
  { type, path: keys, context }: Joi.ValidationErrorItem,
  rootPath: string,
): RefusalCause {
  const segments = keys.map((key) => (typeof key === 'number' ? `[${key}]` : `.${quoteValue(key)}`));
  const path = `${rootPath}${segments.join('')}`.replace(/^\./, '');
  if (type === 'any.required') return { type: 'missingKey', path };
  if (type === 'array.max') return { type: 'tooManyEntries', path, limit: Number(context?.limit) };
  return { type: 'invalidValue', path, value: quoteValue(context?.value) };
}

export function parseValue<Value>(value: unknown, schema: Joi.Schema<Value>, path = ''): Value {
  const result = schema.validate(value, VALIDATION_OPTIONS);
  const detail = result.error?.details[0];
  if (detail) throw new RefusalError(toRefusalCause(detail, path));
  return result.value as Value;
}

/** It comes before any other check, since another version may have other keys. */
export function assertVersion(json: unknown, versionKey: string, supportedVersion: number): void {
  if (typeof json !== 'object' || json === null || Array.isArray(json))
    throw new RefusalError({ type: 'unknownFormat' });
  const version = (json as Record<string, unknown>)[versionKey];
  if (version === undefined) throw new RefusalError({ type: 'missingKey', path: versionKey });
  const value = quoteValue(version);
  if (typeof version !== 'number') throw new RefusalError({ type: 'invalidValue', path: versionKey, value });
  if (version !== supportedVersion) throw new RefusalError({ type: 'unsupportedVersion', value });
}

/** Refuses a repeated id. */
export function collectUniqueIds(ids: readonly unknown[], path: string): Set<unknown> {
  const uniqueIds = new Set<unknown>();
  for (const id of ids) {
    if (uniqueIds.has(id)) throw new RefusalError({ type: 'duplicateId', path, value: quoteValue(id) });
    uniqueIds.add(id);
  }
  return uniqueIds;
}

export function assertListedId(id: unknown, listedIds: ReadonlySet<unknown>, path: string): void {
  if (!listedIds.has(id)) throw new RefusalError({ type: 'unlistedId', path, value: quoteValue(id) });
}

export function assertShiftTimes(shift: Pick<Shift, 'kind' | 'start' | 'end'>, path: string): void {
  if (shift.kind === 'off') return;
  if (!isTimed(shift)) throw new RefusalError({ type: 'missingTimes', path });
  if (getWallClockMinutes(shift) > MAX_SHIFT_MINUTES) throw new RefusalError({ type: 'shiftTooLong', path });
}
