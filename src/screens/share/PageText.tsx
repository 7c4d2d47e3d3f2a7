import type { ComponentProps, ReactNode } from 'react';

import { Text } from '../../ui/Text';

/** Text of a picture or a printed page. Other people read it, so it ignores this phone's text size. */
export function PageText(textProps: ComponentProps<typeof Text>): ReactNode {
  return <Text {...textProps} allowFontScaling={false} />;
}
