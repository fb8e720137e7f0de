/** Present where the Copy and Cut commands of a text field cannot be hidden. */
export interface FieldCopies {
  /** Reports each intercepted copy or cut in a verbatim field. `text` is not on the clipboard. */
  subscribe(listener: (label: string, text: string) => void): () => void;
}
