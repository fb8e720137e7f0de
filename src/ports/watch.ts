export interface SealedCapture {
  id: string;
  /** Base64. docs/watch.md gives the bytes. */
  envelope: string;
}

interface CaptureStore {
  listCaptures(): Promise<SealedCapture[]>;
  deleteCapture(id: string): Promise<void>;
}

export const WATCH_LINK_EVENTS = ['captureStored', 'lockRequested', 'connectionChanged'] as const;
export type WatchLinkEvent = (typeof WATCH_LINK_EVENTS)[number];

/** The phone's end. It answers the watch and fills its inbox even while the app is closed. */
export interface WatchLink extends CaptureStore {
  isConnected(): Promise<boolean>;
  /** Sets the `WatchConfiguration` that the watch receives at its next request. */
  publishConfiguration(json: string): Promise<void>;
  subscribe(listener: (event: WatchLinkEvent) => void): () => void;
}

/** The watch's end, with its outbox. A request rejects unless the phone has handled it. */
export interface PhoneLink extends CaptureStore {
  storeCapture(id: string, envelope: string): Promise<void>;
  sendCapture(id: string, envelope: string): Promise<void>;
  fetchConfiguration(): Promise<string>;
  lockPhone(): Promise<void>;
}
