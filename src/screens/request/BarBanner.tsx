import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon, type IconGlyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface BarBannerProps {
  icon: IconGlyph;
  text: string;
  onPress: () => void;
}

/** A line above the request field that leads somewhere. */
export function BarBanner({ icon, text, onPress }: BarBannerProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.banner}>
      <Icon glyph={icon} size={18} color="accent" />
      <Text variant="label" color="accent" style={styles.text}>
        {text}
      </Text>
      <Icon glyph={ChevronRight} size={18} color="accent" isDirectional />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1 },
}));
