import { useEffect } from 'react';

import type { QrScannerProps } from '../../src/ports/qrScanner';
import type { DevMenu } from '../devMenu';

const DISPLAYED_CODE = /([0-9A-Z]{4}\s+){15}[0-9A-Z]{4}/;

/** A scanner that, on a dev menu action, reads the code shown in another preview window. */
export function createFakeQrScanner(menu: DevMenu) {
  const requests = new BroadcastChannel('scanRequests');
  const replies = new BroadcastChannel('scanReplies');
  requests.onmessage = () =>
    replies.postMessage(DISPLAYED_CODE.exec(document.body.innerText)?.[0] ?? 'Another QR code');
  menu.addAction("Scan the other window's code", () => requests.postMessage(null));

  let reportError: (() => void) | undefined;
  menu.addAction('Make the scanner fail', () => reportError?.());

  return function FakeQrScanner({ onScan, onError }: QrScannerProps) {
    useEffect(() => {
      reportError = onError;
    }, [onError]);
    useEffect(() => {
      const handleReply = ({ data }: MessageEvent<string>) => onScan(data);
      replies.addEventListener('message', handleReply);
      return () => replies.removeEventListener('message', handleReply);
    }, [onScan]);
    return null;
  };
}
