import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon, type IconName } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

interface DrawerMenuItemProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  badge?: ReactNode;
  onPress: () => void;
}

export function DrawerMenuItem({
  label,
  icon,
  isSelected,
  badge,
  onPress,
}: DrawerMenuItemProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInk' : 'ink';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {badge}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.ink },
  label: { flex: 1 },
}));
