import type { DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/shared/atoms/AppText';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { Mark } from '@/src/shared/atoms/Mark';
import { SPACING } from '@/src/shared/theme/tokens';

import { DRAWER_DESTINATIONS } from './drawerDestinations';
import { DrawerMenuItem } from './DrawerMenuItem';
import { DrawerUser } from './DrawerUser';
import { UnsentBadge } from './UnsentBadge';

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const currentRouteName = state.routes[state.index]?.name;
  const padding = {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  function openDestination(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, padding]}>
      <View style={styles.header}>
        <Mark size={40} />
        <AppText role="heading" variant="figure" maxFontSizeMultiplier={1.5} style={styles.name}>
          Coldtrail
        </AppText>
        <IconButton
          icon="close"
          color="textMuted"
          label={t('shell.closeMenu')}
          onPress={() => navigation.closeDrawer()}
        />
      </View>
      <View role="tablist" aria-label={t('shell.menu')} style={styles.items}>
        {DRAWER_DESTINATIONS.map(({ routeName, labelKey, icon }) => (
          <DrawerMenuItem
            key={routeName}
            label={t(labelKey)}
            icon={icon}
            isSelected={routeName === currentRouteName}
            badge={routeName === 'upload-queue' && <UnsentBadge />}
            onPress={() => openDestination(routeName)}
          />
        ))}
      </View>
      <DrawerUser />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  name: { flex: 1 },
  items: { gap: SPACING.xs },
});
