/** Joins the independent phrases of a row, leaving out the empty ones. */
export function joinPhrases(phrases: (string | false | undefined)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
