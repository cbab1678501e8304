import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 64;

interface FabProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

/** Floats at the bottom right. Pass it to `Screen` as `fab`. */
export function Fab({ icon, label, onPress }: FabProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom: insets.bottom + SPACING.lg }]}
    >
      <Icon name={icon} size={30} color="onInk" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.28)',
  },
}));
