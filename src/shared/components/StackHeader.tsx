import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { IconButton } from '@/src/shared/atoms/IconButton';
import { goBack } from '@/src/shared/navigation/goBack';
import { SPACING } from '@/src/shared/theme/tokens';

const BACK_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** `close` suits a modal. */
  backKind?: keyof typeof BACK_ICONS;
  onBack?: () => void;
  /** An `IconButton` at the right. */
  action?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  backKind = 'back',
  onBack = goBack,
  action,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={BACK_ICONS[backKind]} label={t(`common.${backKind}`)} onPress={onBack} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, paddingRight: SPACING.md },
});
