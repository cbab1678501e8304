import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { type ColorName, SPACING } from '@/src/shared/theme/tokens';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** Labelled figures side by side. They wrap when the text is large. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText variant="figure" color={color}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
