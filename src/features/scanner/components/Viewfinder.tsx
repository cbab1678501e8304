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

interface ViewfinderProps {
  kind: LabelKind;
  /** Shown above the frame. */
  header: ReactNode;
  /** Shown below the frame. */
  children: ReactNode;
}

/** Lies over the camera preview and dims everything outside a frame at its centre. */
export function Viewfinder({ kind, header, children }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={[styles.margin, styles.topMargin]}>{header}</View>
      <View style={styles.frameRow}>
        <View style={[styles.frame, FRAME_SIZES[kind]]} />
      </View>
      <View style={styles.margin}>
        <View style={styles.messages}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  margin: { flex: 1, pointerEvents: 'box-none' },
  // Keeps the header above the frame's shadow.
  topMargin: { zIndex: 1 },
  frameRow: { alignItems: 'center', paddingHorizontal: SPACING.xl, pointerEvents: 'none' },
  frame: {
    maxWidth: '100%',
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    borderColor: colors.ink,
    boxShadow: `0 0 0 1000px ${colors.scrim}`,
  },
  messages: { gap: SPACING.sm, padding: SPACING.lg, pointerEvents: 'none' },
}));
