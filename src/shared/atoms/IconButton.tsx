import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, OPACITY, TARGET_SIZE } from '@/src/shared/theme/tokens';

import { type ButtonVariant, useButtonColors } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof TARGET_SIZE;
  color?: ColorName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  color,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { foreground, containerStyle } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        containerStyle,
        { width: TARGET_SIZE[size], height: TARGET_SIZE[size] },
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        <Icon name={icon} size={24} color={color ?? foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: OPACITY.disabled },
});
