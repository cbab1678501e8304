import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { Touchable } from '@/src/shared/atoms/Touchable';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

import type { RadioGroupProps } from './option';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <View style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, options.length === 2 && styles.half]}
            >
              <View style={[styles.segment, isSelected && styles.selected]}>
                <AppText
                  variant="detailStrong"
                  color={isSelected ? 'onInk' : 'textMuted'}
                  align="center"
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  // Has no border, because Yoga wraps by percentages of the row's outer width.
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: TARGET_SIZE.regular, padding: SEGMENT_INSET },
  // Three or more segments share the width by the length of their labels instead.
  half: { minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.ink },
}));
