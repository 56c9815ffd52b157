import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { BarcodeScanner, ViewfinderProps } from '../../platform/barcodeScanner';

function Viewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <TextInput
      aria-label="Simulated barcode"
      placeholder="Type a barcode and press Enter"
      placeholderTextColor="#A2B0BA"
      autoFocus
      onSubmitEditing={event => onScan(event.nativeEvent.text)}
      style={styles.input}
    />
  );
}

/** A text field stands in for the camera: what is submitted in it is reported as scanned. */
export function createFakeBarcodeScanner({ isPermitted = true } = {}): BarcodeScanner {
  return { requestPermission: async () => isPermitted, Viewfinder };
}

const styles = StyleSheet.create({
  input: { flex: 1, textAlign: 'center', color: '#FFFFFF', backgroundColor: '#16212A' },
});
