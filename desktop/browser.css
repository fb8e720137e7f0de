html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  /* A bundled font already has the weight and slant that a style requests for its fallback. */
  font-synthesis: none;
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

/* A sheet's header takes the focus, but is not a control. */
[tabindex='-1'] {
  outline: none;
}

textarea {
  field-sizing: content;
}

/*
 * React Navigation hides a covered route with `display: none`. A list in it then measures each row
 * as 0 px high and renders all of them, so the route keeps its layout and is only made invisible.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
