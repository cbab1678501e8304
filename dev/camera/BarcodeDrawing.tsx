import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const BAR_COUNT = 44;

/** Looks like a barcode of `text`, but encodes nothing. */
export function BarcodeDrawing({ text }: { text: string }): ReactElement {
  const widths = Array.from(
    { length: BAR_COUNT },
    (_, index) => 1 + ((text.charCodeAt(index % text.length) + index) % 3),
  );
  return (
    <View style={styles.paper}>
      {widths.map((width, index) => (
        <View key={index} style={[{ flex: width }, index % 2 === 0 && styles.bar]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flexDirection: 'row', width: 180, height: 92, padding: 12, backgroundColor: '#E8E8E3' },
  bar: { backgroundColor: '#101010' },
});
