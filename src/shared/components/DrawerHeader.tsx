import { useNavigation } from 'expo-router';
import type { DrawerNavigationProp } from 'expo-router/drawer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { SPACING } from '@/src/shared/theme/tokens';

interface DrawerHeaderProps {
  title: string;
  /** A regular-size `Button` or an `IconButton` at the right. */
  action?: ReactNode;
}

export function DrawerHeader({ title, action }: DrawerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return (
    <View style={styles.header}>
      <IconButton
        icon="menu"
        label={t('common.openMenu')}
        onPress={() => navigation.openDrawer()}
      />
      <View style={styles.content}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  // Centres the first line on the 48 dp menu button.
  title: { paddingVertical: 7 },
});
