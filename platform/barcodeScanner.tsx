import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface ViewfinderProps {
  /** Called for every frame that shows a barcode. */
  onScan(text: string): void;
  onError(): void;
}

export interface BarcodeScanner {
  /** Resolves to whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent, and runs the camera while it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

// UPC and EAN are left out: on a carton they identify the product, and never its serial.
const barcodeSettings: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'code93', 'datamatrix', 'qr'],
};

function Viewfinder({ onScan, onError }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      barcodeScannerSettings={barcodeSettings}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeBarcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
