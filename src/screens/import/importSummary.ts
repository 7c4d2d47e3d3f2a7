import { isVisibleChange, type ShiftDifference } from '../../schedule/import/diffShifts';
import type { ImportComparison } from '../../schedule/import/importSchedule';
import { compareShifts } from '../../schedule/shifts';
import type { ShiftSummary } from '../../schedule/types';

export const DIFFERENCE_TYPES = ['new', 'changed', 'conflicting', 'removed'] as const;

/** What Merge does, by type, and the saved shifts that only Replace removes or changes. */
export type ImportSummary = Record<(typeof DIFFERENCE_TYPES)[number] | 'onlyWithReplace', ShiftDifference[]>;

export function getShownShift(difference: ShiftDifference): ShiftSummary {
  return difference.type === 'removed' ? difference.before : difference.after;
}

export function summarizeImport({ merge, replace }: ImportComparison): ImportSummary {
  const sortByDate = (differences: ShiftDifference[]): ShiftDifference[] =>
    differences.sort((first, second) => compareShifts(getShownShift(first), getShownShift(second)));
  const listMerged = (type: ShiftDifference['type']): ShiftDifference[] =>
    sortByDate(merge.differences.filter((difference) => difference.type === type));
  const changedByMerge = new Set(merge.differences.filter(isVisibleChange).map(({ before }) => before));
  return {
    new: listMerged('new'),
    changed: listMerged('changed'),
    conflicting: listMerged('conflicting'),
    removed: listMerged('removed'),
    onlyWithReplace: sortByDate(
      replace.differences
        .filter(({ before }) => before && !changedByMerge.has(before))
        .filter(isVisibleChange),
    ),
  };
}
