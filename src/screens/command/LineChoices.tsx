import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactNode, useState } from 'react';

import { describeHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { editLine, type ReadyLine } from '../../requests/proposal';
import { getPlacement } from '../../schedule/edits/operations/replacements';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import { isWork } from '../../schedule/shifts';
import { hasSameTimes } from '../../schedule/times';
import type { Operation } from '../../schedule/types';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCurrentSheet, useSheets } from '../../ui/sheet/sheetContexts';
import { CoverPickerSheet, type CoverPickerSheetProps } from '../cover/CoverSheet';
import { useEmployeeName } from '../shared/useEmployeeName';
import { patchOperation } from './editedOperation';
import type { UpdateDraft } from './useCommand';

interface LineChoicesProps {
  line: ReadyLine;
  review: OperationReview;
  sameHoursLines: readonly ReadyLine[];
  updateDraft: UpdateDraft;
}

function LineCoverSheet({ work, onChoose }: CoverPickerSheetProps): ReactNode {
  const { close } = useCurrentSheet();
  const chooseCover = (employeeId: string | null): void => {
    close();
    onChoose(employeeId);
  };
  return <CoverPickerSheet work={work} onChoose={chooseCover} />;
}

/** The one-tap changes to a ready line: Replace or Add, the other reading of a guess, cover, and an open shift. */
export function LineChoices({ line, review, sameHoursLines, updateDraft }: LineChoicesProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatList, formatTimeRange } = formatter;
  const { openSheet } = useSheets();
  const getEmployeeName = useEmployeeName();
  // An edited line has no alternatives of its own. These keep the other reading one tap away after a choice.
  const [keptAlternatives, setKeptAlternatives] = useState<Operation[]>([]);
  const { operation } = line;
  const { coverEmployeeId, targetShiftId } = operation;
  const alternatives = (line.alternatives.length > 0 ? line.alternatives : keptAlternatives).filter(
    (other) =>
      other.action === operation.action &&
      (other.date !== operation.date || (sameHoursLines.length > 0 && !hasSameTimes(other, operation))),
  );
  const uncoveredWork = operation.action === 'set_off' ? review.replaced.find(isWork) : undefined;
  const placementLabel = t('line.otherShifts', {
    hours: formatList(review.otherShifts.map((shift) => describeHours(shift, formatter))),
  });

  const patchLines = (patch: Partial<Operation>, lines: readonly ReadyLine[] = [line]): void => {
    if (alternatives.length > 0) setKeptAlternatives([operation, ...alternatives]);
    updateDraft((current) =>
      lines.reduce(
        (draft, { id, operation: original }) =>
          editLine(draft, id, patchOperation(original, { date: original.date, ...patch })),
        current,
      ),
    );
  };

  const chooseAlternative = ({ date, start, end }: Operation): void => {
    if (date === operation.date) patchLines({ start, end }, sameHoursLines);
    else patchLines({ date, start, end });
  };

  const describeAlternative = ({ date, start, end }: Operation): string => {
    const dateText = date === operation.date ? '' : formatDate(date);
    const hoursText =
      start && end && !hasSameTimes({ start, end }, operation) ? formatTimeRange({ start, end }) : '';
    return t('line.instead', { value: `${dateText} ${hoursText}`.trim() });
  };

  return (
    <>
      {review.otherShifts.length > 0 && (
        <Field label={placementLabel}>
          <SegmentedControl
            label={placementLabel}
            options={
              [
                { value: 'replace', label: t('entry.replace') },
                { value: 'add', label: t('common.add') },
              ] as const
            }
            value={getPlacement(operation)}
            onChange={(placement) => patchLines({ placement })}
          />
        </Field>
      )}
      {(alternatives.length > 0 || review.openShifts.length > 0 || uncoveredWork) && (
        <ChipGroup>
          {review.openShifts.map((shift) => (
            <Chip
              key={shift.id}
              label={t('line.fillOpenShift')}
              detail={describeHours(shift, formatter)}
              isSelected={shift.id === targetShiftId}
              onPress={() => patchLines({ targetShiftId: shift.id === targetShiftId ? undefined : shift.id })}
            />
          ))}
          {uncoveredWork && (
            <Chip
              icon={UserRoundSearch}
              label={
                coverEmployeeId === undefined
                  ? t('entry.findCover')
                  : t('line.coveredBy', { name: getEmployeeName(coverEmployeeId) })
              }
              onPress={() =>
                openSheet(
                  <LineCoverSheet
                    work={uncoveredWork}
                    onChoose={(employeeId) => patchLines({ coverEmployeeId: employeeId })}
                  />,
                )
              }
            />
          )}
          {alternatives.map((alternative, index) => (
            <Chip
              key={index}
              icon={ArrowLeftRight}
              label={describeAlternative(alternative)}
              detail={
                alternative.date === operation.date && sameHoursLines.length > 1
                  ? t('question.sharedBy', { count: sameHoursLines.length })
                  : undefined
              }
              onPress={() => chooseAlternative(alternative)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
