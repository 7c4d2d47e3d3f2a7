import type { ReactNode } from 'react';

import { describeFindings, describeHours } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { CoverCandidate } from '../../schedule/cover';
import { isWork } from '../../schedule/shifts';
import { ColorDot } from '../../ui/ColorDot';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

function listAdvantages(candidate: CoverCandidate, { t, formatDuration }: Formatter): string[] {
  const isFree =
    candidate.sameDayShifts.length === 0 && !candidate.warnings.some(({ rule }) => rule === 'unavailable');
  const isRested =
    isFree && !candidate.warnings.some(({ rule }) => rule === 'shortRest' || rule === 'consecutiveDays');
  return [
    ...(isFree ? [t('cover.free')] : []),
    ...(isRested ? [t('cover.rested')] : []),
    ...(candidate.hasMatchingRole ? [t('cover.rightRole')] : []),
    candidate.minutesUnderContract > 0
      ? t('cover.underContract', { duration: formatDuration(candidate.minutesUnderContract) })
      : t('cover.scheduled', { duration: formatDuration(candidate.weekMinutes) }),
  ];
}

function listDrawbacks({ sameDayShifts, warnings }: CoverCandidate, formatter: Formatter): string[] {
  const { t } = formatter;
  return [
    ...sameDayShifts
      .filter(isWork)
      .map((shift) => t('cover.alsoWorking', { hours: describeHours(shift, formatter) })),
    ...describeFindings(warnings, formatter),
  ];
}

interface CandidateRowProps {
  candidate: CoverCandidate;
  isBest: boolean;
  onPress: () => void;
}

export function CandidateRow({ candidate, isBest, onPress }: CandidateRowProps): ReactNode {
  const formatter = useFormatter();
  const reasons = (
    <>
      <Text variant="caption" color="secondaryText">
        {listAdvantages(candidate, formatter).join(' · ')}
      </Text>
      {listDrawbacks(candidate, formatter).map((drawback) => (
        <Text key={drawback} variant="caption" color="warning">
          {drawback}
        </Text>
      ))}
    </>
  );
  return (
    <ListRow
      title={candidate.employee.name}
      subtitle={reasons}
      leading={<ColorDot colorHex={candidate.employee.colorHex} />}
      trailing={
        isBest && (
          <Text variant="label" color="accent">
            {formatter.t('cover.best')}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
