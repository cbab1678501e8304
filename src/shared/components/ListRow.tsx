import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { type ColorName, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

/** At font scale 1, `trailing` moves below the text if less than this width in dp would remain. */
const MIN_TEXT_WIDTH = 120;

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Must not be a button if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` and without `trailing`. */
  hasChevron?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  children,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="bodyStrong" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="detail" color="textMuted">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.row}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.row}>{content}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // Yoga ignores the flexBasis of a sole child that both grows and shrinks, so nothing would wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
});
