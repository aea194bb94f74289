import { Camera, CameraView } from "expo-camera";

export async function requestCameraPermission() {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** A camera preview that passes the text of each QR code in view to onScan. */
export function QrScanner({ onScan, style }) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}
