/** The props of a camera view that fills its parent. It needs the camera permission. */
export interface QrScannerProps {
  /** Called repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}
