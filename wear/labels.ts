import { createContext, use } from 'react';

import en from '../mobile/locales/en.json';

/** Shown until the phone has sent its translations. */
export const DEFAULT_LABELS = en.watchApp;

export const LabelsContext = createContext(DEFAULT_LABELS);

export function useLabels() {
  return use(LabelsContext);
}
