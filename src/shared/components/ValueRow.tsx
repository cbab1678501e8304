import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { type ColorName, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress?: () => void;
}

/** A label and its value. The value moves to its own line if both do not fit. */
export function ValueRow({ label, value, valueColor, onPress }: ValueRowProps): ReactElement {
  const content = (
    <View style={styles.content}>
      <AppText variant="detail" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={valueColor}>
        {value}
      </AppText>
    </View>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.row, styles.pressableRow]}>
        {content}
        <Icon name="chevron-forward" color="textMuted" />
      </Touchable>
    );
  }
  return (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TARGET_SIZE.regular,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressableRow: { minHeight: TARGET_SIZE.large },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
});
