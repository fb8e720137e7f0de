import { createContext } from 'react';

import { createRequiredContext } from './requiredContext';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toasts {
  /** Replaces the current message toast, and plays the haptic feedback of its tone. */
  showToast: (options: ToastOptions) => void;
  /** Shows the clipboard guard's countdown. `label` names the field and is never its value. */
  showClipboardToast: (label: string | null) => void;
}

export const [ToastsContext, useToasts] = createRequiredContext<Toasts>('ToastsContext');

/** The height of a bottom bar that toasts stay above, or `top` while a sheet is open. */
export type ToastOffset = number | 'top';

/** Applies an offset until the returned function is called. */
export const ToastOffsetContext = createContext<((offset: ToastOffset) => () => void) | null>(null);
