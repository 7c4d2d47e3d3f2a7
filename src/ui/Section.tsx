import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface SectionProps extends PropsWithChildren {
  title?: string;
  footer?: string;
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A group of rows on one surface, with a separator between them. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="secondaryText" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.surface}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
  surface: { overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: colors.surface },
  separator: { height: StyleSheet.hairlineWidth, marginStart: SPACING.lg, backgroundColor: colors.separator },
}));
