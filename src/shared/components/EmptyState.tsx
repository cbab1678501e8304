import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Icon, type IconName } from '@/src/shared/atoms/Icon';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, type Tone, TONES } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; isLoading?: boolean };
  children?: ReactNode;
}

/** Fills the free space of a screen: for an empty list, a blocking error or a permission. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View
          style={[
            styles.tile,
            { backgroundColor: colors[tone === 'neutral' ? 'surface' : background] },
          ]}
        >
          <Icon name={icon} size={34} color={foreground} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="outline" size="regular" {...action} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  halo: {
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet + SPACING.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
  },
  text: { gap: SPACING.sm, width: '100%', maxWidth: 320 },
}));
