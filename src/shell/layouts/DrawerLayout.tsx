import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

import { DRAWER_DESTINATIONS } from '../drawer/drawerDestinations';
import { DrawerMenu } from '../drawer/DrawerMenu';

const MAX_DRAWER_WIDTH = 320;

export function DrawerLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('shell.closeMenu'),
        drawerStyle: { width: Math.min(MAX_DRAWER_WIDTH, width - SPACING.xxl) },
      }}
    >
      {DRAWER_DESTINATIONS.map(({ routeName }) => (
        <Drawer.Screen key={routeName} name={routeName} />
      ))}
    </Drawer>
  );
}
