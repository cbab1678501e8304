import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';

/** An inset hairline along the top edge of its parent. It takes no space. */
export function RowDivider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    height: 1,
    backgroundColor: colors.hairline,
  },
}));
