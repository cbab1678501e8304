import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type FakeCamera, LIGHT_LEVELS_EV100 } from '@/dev/fakes/FakeCamera';
import { parseMacLabel } from '@/src/domain/labels';
import { Button } from '@/src/shared/atoms/Button';
import { SPACING } from '@/src/shared/theme/tokens';

import { BarcodeDrawing } from './BarcodeDrawing';

const PLAIN_SHIPMENT_LABEL = { name: 'SHP-20418', text: 'SHP-20418' };
const OTHER_SHIPMENT_LABELS = [
  { name: 'GS1 pallet', text: ']C100095287654321012346' },
  { name: 'Invalid', text: 'PO/12_3' },
];

interface CameraSceneProps {
  camera: FakeCamera;
  loggerLabels: string[];
  isTorchOn: boolean;
}

export function CameraScene({ camera, loggerLabels, isTorchOn }: CameraSceneProps): ReactElement {
  const isDark = useStore(camera.light, ({ ev100 }) => ev100 === LIGHT_LEVELS_EV100.dark);
  const [shownText, setShownText] = useState(PLAIN_SHIPMENT_LABEL.text);
  const loggerChoices = loggerLabels.map((text) => ({
    name: `Logger ${parseMacLabel(text).mac.slice(-5)}`,
    text,
  }));

  function showLabel(text: string): void {
    setShownText(text);
    camera.showBarcode(text);
  }

  function toggleLight(): void {
    camera.light.setState({ ev100: LIGHT_LEVELS_EV100[isDark ? 'bright' : 'dark'] });
  }

  return (
    <>
      <View style={[styles.scene, isDark && !isTorchOn && styles.dark]}>
        <BarcodeDrawing text={shownText} />
      </View>
      <View style={styles.controls}>
        {[PLAIN_SHIPMENT_LABEL, ...loggerChoices, ...OTHER_SHIPMENT_LABELS].map(
          ({ name, text }) => (
            <Button
              key={text}
              variant="surface"
              size="regular"
              label={name}
              onPress={() => showLabel(text)}
            />
          ),
        )}
        <Button
          variant="surface"
          size="regular"
          icon={isDark ? 'sunny' : 'moon'}
          label={isDark ? 'Lights on' : 'Lights off'}
          onPress={toggleLight}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#4A535D',
  },
  dark: { opacity: 0.15 },
  // Above the scanner's dimming layer.
  controls: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});
