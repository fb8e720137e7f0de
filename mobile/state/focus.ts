import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Moves the screen reader's focus on a phone, and the keyboard's in a browser. */
export type FocusView = (view: HostInstance) => void;

/** Receives each pressed control outside the sheets, so that focus can return to it. */
export const PressListenerContext = createContext<((view: HostInstance) => void) | null>(null);
