import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { AppText } from '@/src/shared/atoms/AppText';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';

/** Phones are shared, so the menu says in whose name the work is recorded. */
export function DrawerUser(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useDatabaseQuery(getCurrentUser);

  if (user === null) {
    return null;
  }
  return (
    <View accessible style={styles.user}>
      <IconTile icon="person-outline" />
      <View style={styles.text}>
        <AppText variant="detailStrong">{user.email}</AppText>
        <AppText variant="detail" color="textMuted">
          {`${t(`shell.roles.${user.role}`)} · ${user.team}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  user: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: 'auto',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  text: { flex: 1 },
}));
