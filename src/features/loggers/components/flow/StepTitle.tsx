import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { SPACING } from '@/src/shared/theme/tokens';

interface StepTitleProps {
  title: string;
  subtitle?: string;
}

export function StepTitle({ title, subtitle }: StepTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="detail" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
