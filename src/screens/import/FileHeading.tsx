import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface FileHeadingProps {
  title: string;
  subtitle: string;
  details?: readonly string[];
}

export function FileHeading({ title, subtitle, details = [] }: FileHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="largeTitle" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="bodyStrong">{subtitle}</Text>
      {details.map((detail) => (
        <Text key={detail} variant="caption" color="secondaryText">
          {detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs } });
