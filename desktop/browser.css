html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A translucent grey suits both themes. */
* {
  scrollbar-color: #8894a666 transparent;
  scrollbar-width: thin;
}

/* A text field draws its own focus ring, and grows with its text as it does on a phone. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
