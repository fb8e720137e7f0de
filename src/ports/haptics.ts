export interface Haptics {
  playFeedback(kind: 'success' | 'error' | 'selection'): void;
}
