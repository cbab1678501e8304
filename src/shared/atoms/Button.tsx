import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, OPACITY, RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export type ButtonVariant =
  'primary' | 'secondary' | 'surface' | 'outline' | 'destructive' | 'plain';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onInk', background: 'ink' },
  secondary: { foreground: 'ink', background: 'inset' },
  surface: { foreground: 'ink', background: 'surface', border: 'hairline' },
  outline: { foreground: 'ink', border: 'outline' },
  destructive: { foreground: 'onInk', background: 'alarm' },
  plain: { foreground: 'ink' },
};

/** Returns the colours that `Button` and `IconButton` share. */
export function useButtonColors(variant: ButtonVariant): {
  foreground: ColorName;
  containerStyle: ViewStyle;
} {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return {
    foreground,
    containerStyle: {
      backgroundColor: background && colors[background],
      borderColor: border && colors[border],
      borderWidth: border ? 1 : 0,
      borderRadius: RADIUS.control,
    },
  };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `secondary` belongs on a card or a sheet, `surface` on the canvas. */
  variant?: ButtonVariant;
  size?: keyof typeof TARGET_SIZE;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where a list repeats the same button. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { foreground, containerStyle } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        containerStyle,
        { minHeight: TARGET_SIZE[size] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  disabled: { opacity: OPACITY.disabled },
});
