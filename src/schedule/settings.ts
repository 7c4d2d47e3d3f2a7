import type { Language } from './languages';
import type { Timestamp, WeekStart } from './types';

/** The limits behind the warnings. Zero turns a warning off. */
export interface RuleSettings {
  weekStart: WeekStart;
  minRestHours: number;
  maxConsecutiveDays: number;
  maxWeeklyHours: number;
}

export interface Settings extends RuleSettings {
  uiLang: Language;
  aiLang: Language | 'auto';
  aiEnabled: boolean;
  clock24: boolean;
  onboarded: boolean;
  /** Random; tells a receiver which roster files come from the same team. */
  teamId: string;
  /** The team's name, shown on what is shared. */
  senderLabel: string;
  /** The employee whom the user marked with "This is me". */
  ownEmployeeId: string | null;
  lastBackupAt: Timestamp | null;
}

/** How many days before and after a date the rules read. `maxConsecutiveDays` cannot exceed it. */
export const RULE_WINDOW_DAYS = 14;

export const DEFAULT_RULE_SETTINGS: RuleSettings = {
  weekStart: 'mon',
  minRestHours: 11,
  maxConsecutiveDays: 6,
  maxWeeklyHours: 48,
};
