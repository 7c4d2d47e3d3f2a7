import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { MAX_REQUEST_LENGTH } from '../../schedule/limits';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getRequestLength } from './requestText';

/** Renders nothing while `text` is within the limit. */
export function LengthError({ text }: { text: string }): ReactNode {
  const { t, formatNumber } = useFormatter();
  const length = getRequestLength(text);
  if (length <= MAX_REQUEST_LENGTH) return null;
  return (
    <Text role="alert" variant="caption" color="danger" style={styles.error}>
      {t('request.tooLong', { length: formatNumber(length), limit: formatNumber(MAX_REQUEST_LENGTH) })}
    </Text>
  );
}

const styles = StyleSheet.create({ error: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs } });
