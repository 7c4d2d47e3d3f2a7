import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** At normal text size. It fits the longest word of any label. */
const MIN_TILE_WIDTH = 104;

interface ActionTileProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
}

/** One of a sheet's most used actions. */
export function ActionTile({ icon, label, onPress }: ActionTileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={() => onPress()} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Icon glyph={icon} color="accent" />
      <Text variant="label" color="accent" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A tile moves to the next line when the labels do not fit side by side. */
export function ActionTileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
}));
