import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { LabelKind } from '@/src/domain/labelPair';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

/** In dp. A shipment label is a wide barcode, and a logger label a square QR code. */
const FRAME_SIZES = {
  shipment: { width: 320, height: 200 },
  logger: { width: 220, height: 220 },
};
/** In dp, reserved on both sides of the frame. Taller messages push the frame up. */
const MESSAGE_HEIGHT = 140;

interface ViewfinderProps {
  kind: LabelKind;
  /** Shown below the frame. */
  children: ReactNode;
}

/** Lies over the camera preview and dims everything outside a frame at its centre. */
export function Viewfinder({ kind, children }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.spacer} />
      <View style={[styles.frame, FRAME_SIZES[kind]]} />
      <View style={styles.messages}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  spacer: { flexShrink: 1, height: MESSAGE_HEIGHT },
  frame: {
    alignSelf: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: colors.ink,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  messages: { gap: SPACING.sm, minHeight: MESSAGE_HEIGHT, paddingVertical: SPACING.lg },
}));
