import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/src/shared/atoms/AppText';
import { Icon, type IconName } from '@/src/shared/atoms/Icon';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING, TARGET_SIZE } from '@/src/shared/theme/tokens';

interface ToastBodyProps {
  icon: IconName;
  message: string | undefined;
  isError?: boolean;
}

function ToastBody({ icon, message, isError = false }: ToastBodyProps): ReactElement | null {
  const styles = useStyles();
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.toast, isError && styles.errorToast]}>
      <Icon name={icon} size={22} color="onInk" />
      <AppText variant="detailStrong" color="onInk">
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastBody icon="checkmark-circle" message={text1} />,
  info: ({ text1 }) => <ToastBody icon="information-circle" message={text1} />,
  error: ({ text1 }) => <ToastBody icon="alert-circle" message={text1} isError />,
};

/** Draws what `showToast` shows. Toasts appear at the top, clear of the main action. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} position="top" topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TARGET_SIZE.large,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.ink,
  },
  errorToast: { backgroundColor: colors.alarm },
}));
