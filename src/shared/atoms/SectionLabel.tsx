import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/src/shared/theme/tokens';

import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  /** Shown at the right, such as a count. */
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textMuted" isTabular>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});
