import { foldText } from '../common/text';

const MAX_SUGGESTION_COUNT = 6;

/**
 * Returns the distinct `previousValues` that contain `typedText`, ignoring case and accents. They
 * keep their order: the log ranks nothing, so frequency has no effect.
 */
export function listSuggestions(previousValues: readonly string[], typedText: string): string[] {
  const query = foldText(typedText.trim());
  const valuesByFoldedText = new Map<string, string>();
  for (const value of previousValues) {
    const foldedText = foldText(value);
    if (value !== '' && foldedText.includes(query) && !valuesByFoldedText.has(foldedText))
      valuesByFoldedText.set(foldedText, value);
    if (valuesByFoldedText.size === MAX_SUGGESTION_COUNT) break;
  }
  return [...valuesByFoldedText.values()].filter((value) => value !== typedText);
}
