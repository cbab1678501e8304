import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

import type { RadioGroupProps } from './option';

/** From this font scale on, the grid has half as many columns. */
const LARGE_FONT_SCALE = 1.3;
/** Above this, a word of 8 letters no longer fits half of a 320 dp screen. */
const MAX_FONT_SCALE = 1.8;

interface OptionGridProps<Value> extends RadioGroupProps<Value> {
  columnCount?: number;
}

export function OptionGrid<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  columnCount = 4,
}: OptionGridProps<Value>): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const fittingColumnCount =
    fontScale >= LARGE_FONT_SCALE ? Math.ceil(columnCount / 2) : columnCount;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View key={option.value} style={[styles.cell, { width: `${100 / fittingColumnCount}%` }]}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onInk' : 'ink'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {option.label}
              </AppText>
              {option.description !== undefined && (
                <AppText
                  variant="caption"
                  color={isSelected ? 'onInk' : 'textMuted'}
                  align="center"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {option.description}
                </AppText>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
