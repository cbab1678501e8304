import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { Icon, type IconName } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { useIosAnnouncement } from '@/src/shared/hooks/useIosAnnouncement';
import { RADIUS, SPACING, TARGET_SIZE, type Tone, TONES } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  alarm: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** A button below the text. */
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  /** Makes the whole notice a button with a chevron. Not for use with `action`. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useIosAnnouncement(tone === 'alarm' ? title : null);
  const { foreground, background } = TONES[tone];
  const containerStyle = [
    styles.notice,
    {
      backgroundColor: colors[background],
      borderColor: tone === 'neutral' ? colors.hairline : colors[background],
    },
  ];

  const summary = (
    <View style={styles.summary}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={foreground}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="detail">{message}</AppText>}
      </View>
      {onPress && <Icon name="chevron-forward" color={foreground} />}
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={containerStyle}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View style={containerStyle}>
      <View accessible role={tone === 'alarm' ? 'alert' : 'status'} aria-live="polite">
        {summary}
      </View>
      {children}
      {action && <Button variant="surface" size="regular" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TARGET_SIZE.regular,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
