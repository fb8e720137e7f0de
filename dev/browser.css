/* A text field draws its own focus ring, and grows with its text as it does on a phone. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
