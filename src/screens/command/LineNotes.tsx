import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeFinding, describeFindings } from '../../i18n/describe';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import type { Draft, OperationLine } from '../../requests/proposal';
import type { OperationReview } from '../../schedule/edits/operations/reviewOperations';
import type { Employee } from '../../schedule/types';
import { useAppSelector } from '../../store/hooks';
import { selectEmployeesById } from '../../store/teamSelectors';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const GLYPHS = { secondaryText: Info, warning: TriangleAlert, danger: CircleAlert };

interface Note {
  color: keyof typeof GLYPHS;
  text: string;
}

interface LineNotesProps {
  line: OperationLine;
  review: OperationReview | undefined;
  draft: Draft;
}

function listReviewNotes(
  { operation, replaced, errors, warnings, hasEffect }: OperationReview,
  formatter: Formatter,
  employeesById: ReadonlyMap<string | null, Employee>,
): Note[] {
  const { t } = formatter;
  const { action } = operation;
  if (errors.length > 0)
    return describeFindings(errors, formatter).map((text) => ({ color: 'danger', text }));
  if ((action === 'swap' || action === 'delete') && replaced.length === 0)
    return [{ color: 'warning', text: t(`line.noEffect.${action}`) }];
  if (!hasEffect) return [{ color: 'secondaryText', text: t('line.noEffect.saved') }];
  const hasTwoPeople = action === 'swap' || operation.coverEmployeeId !== undefined;
  const warningTexts = warnings.map((warning) => {
    const name = hasTwoPeople && employeesById.get(warning.employeeId)?.name;
    const text = describeFinding(warning, formatter);
    return name ? `${name} · ${text}` : text;
  });
  return [...new Set(warningTexts)].map((text) => ({ color: 'warning', text }));
}

/** The names of the line, as they were said, that matched a member despite their spelling. */
function listApproximateNames({ spans, hasApproximateName }: OperationLine, { mentions }: Draft): string[] {
  if (!hasApproximateName) return [];
  const names = mentions
    .filter((mention) => mention.type === 'person')
    .filter((mention) => mention.isApproximate && spans.some(({ start }) => start === mention.start))
    .map(({ name }) => name);
  return [...new Set(names)];
}

export function LineNotes({ line, review, draft }: LineNotesProps): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const employeesById = useAppSelector(selectEmployeesById);
  const restoredEmployees = [review?.operation.employeeId, review?.operation.otherEmployeeId]
    .flatMap((employeeId) => employeesById.get(employeeId ?? '') ?? [])
    .filter(({ archived }) => archived);
  const infoTexts = [
    ...listApproximateNames(line, draft).map((name) => t('line.approximateName', { name })),
    ...restoredEmployees.map(({ name }) => t('line.restores', { name })),
  ];
  const notes = [
    ...infoTexts.map((text): Note => ({ color: 'secondaryText', text })),
    ...(review ? listReviewNotes(review, formatter, employeesById) : []),
  ];

  return notes.map(({ color, text }) => (
    <View key={text} style={styles.note}>
      <Icon glyph={GLYPHS[color]} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: SPACING.xs + 2 }, text: { flex: 1 } });
