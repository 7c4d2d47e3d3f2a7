import Joi from 'joi';

import { DAYS_PER_WEEK } from '../../schedule/dates';
import { LANGUAGES } from '../../schedule/languages';
import { RULE_WINDOW_DAYS, type Settings } from '../../schedule/settings';
import type { UserRows, UserTableName } from '../../schedule/userRows';
import { FIELD_SCHEMAS } from '../fieldSchemas';

const { text, id, name, colorHex, date, time, timestamp, kind, status, note } = FIELD_SCHEMAS;
const nullableId = id.allow(null);
const nullableTime = time.allow(null);
/** Text that is stored inside JSON, which can hold any string. */
const jsonText = Joi.string().allow('');
const amount = Joi.number().min(0).unsafe();
const count = Joi.number().integer().min(0);
const timeRange = Joi.object({ start: time, end: time });
const shiftSummaryKeys = {
  id,
  employeeId: nullableId,
  date,
  start: nullableTime,
  end: nullableTime,
  kind,
  status,
};
const shiftSummary = Joi.object(shiftSummaryKeys);

export const SETTING_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  weekStart: Joi.valid('mon', 'sun'),
  minRestHours: amount,
  maxConsecutiveDays: count.max(RULE_WINDOW_DAYS),
  maxWeeklyHours: amount,
  uiLang: Joi.valid(...LANGUAGES),
  aiLang: Joi.valid('auto', ...LANGUAGES),
  aiEnabled: Joi.boolean(),
  clock24: Joi.boolean(),
  onboarded: Joi.boolean(),
  teamId: id,
  senderLabel: jsonText,
  ownEmployeeId: nullableId,
  lastBackupAt: timestamp.allow(null),
};

/** The columns of each table, in the order in which a backup lists them. */
export const COLUMN_SCHEMAS: { [Name in UserTableName]: Record<keyof UserRows[Name], Joi.Schema> } = {
  employees: {
    id,
    name,
    colorHex,
    aliases: Joi.array().items(jsonText),
    archived: Joi.boolean(),
    roleIds: Joi.array().items(id),
    contractMinutes: count.allow(null),
    hourlyRate: amount.allow(null),
    availability: Joi.object()
      .pattern(/^[0-6]$/, timeRange.allow('unavailable'))
      .unknown(false),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  roles: { id, name: text },
  presets: { id, name: text, start: time, end: time, breakRange: timeRange.allow(null) },
  needs: {
    id,
    presetId: id,
    roleId: nullableId,
    countByWeekday: Joi.array().items(count).length(DAYS_PER_WEEK),
  },
  shifts: {
    ...shiftSummaryKeys,
    crossesMidnight: Joi.boolean(),
    source: Joi.valid('ai', 'manual', 'import'),
    note,
    roleId: nullableId,
    commandId: nullableId,
    originTeamId: text.allow(null),
    editedLocally: Joi.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  templates: {
    id,
    name: text,
    entries: Joi.array().items({
      weekday: count.less(DAYS_PER_WEEK),
      employeeId: nullableId,
      kind,
      start: nullableTime,
      end: nullableTime,
      roleId: nullableId,
    }),
  },
  employeeLinks: { id, teamId: text, employeeId: id, name },
  importRecords: {
    id: text,
    teamId: text,
    weekStart: date,
    exportedAt: timestamp,
    importedAt: timestamp,
    changes: Joi.array().items({ before: shiftSummary.allow(null), after: shiftSummary.allow(null) }),
  },
  shareRecords: {
    id,
    employeeId: nullableId,
    from: date,
    to: date,
    sharedAt: timestamp,
    people: Joi.array().items({ id, name }),
    shifts: Joi.array().items(shiftSummary),
  },
  aiCommands: {
    id,
    inputText: text,
    inputMode: Joi.valid('voice', 'text'),
    detectedLang: Joi.valid(...LANGUAGES),
    referenceDate: date,
    // A record of what was proposed, which the app never applies again.
    operations: Joi.array().items(Joi.object()),
    state: Joi.valid('parsed', 'applied', 'discarded', 'failed'),
    error: text.allow(null),
    createdAt: timestamp,
  },
};

export const BACKUP_TABLE_NAMES = Object.keys(COLUMN_SCHEMAS) as UserTableName[];
