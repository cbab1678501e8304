import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useIosAnnouncement } from '@/src/shared/hooks/useIosAnnouncement';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';
import { FONTS, TYPOGRAPHY } from '@/src/shared/theme/typography';
import { useTheme } from '@/src/shared/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Replaces `hint` while it is set. */
  error?: string | null;
  hint?: string;
  /** Shown inside the field at the right, such as an `IconButton` or a unit. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useIosAnnouncement(error);

  return (
    <View style={styles.container}>
      <AppText variant="detailStrong">{label}</AppText>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          keyboardAppearance={scheme}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={18} color="alarm" />
          <AppText variant="detail" color="alarm">
            {error}
          </AppText>
        </View>
      ) : (
        hint !== undefined && (
          <AppText variant="detail" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 6 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.alarm, boxShadow: `0 0 0 1px ${colors.alarm}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE.large - 2,
    paddingHorizontal: SPACING.lg,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.ink,
    // The surrounding field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { flexDirection: 'row', gap: 6 },
}));
