import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

interface UserFilterButtonProps {
  /** Null selects all users. */
  userEmail: string | null;
  onPress: () => void;
}

/** Looks like the `FilterChip`s beside it, but opens a sheet. */
export function UserFilterButton({ userEmail, onPress }: UserFilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = userEmail ?? t('audit.users.all');
  const color = userEmail === null ? 'ink' : 'onInk';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, userEmail !== null && styles.selected]}
    >
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TARGET_SIZE.regular,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
