/* Makes the app's components look and behave in a browser as they do on a phone. */

input,
textarea,
.bg-scrim {
  outline: none;
}

input:placeholder-shown,
textarea:placeholder-shown {
  color: var(--ink);
}

/* A multiline TextInput grows with its text. */
textarea[aria-label='Message'] {
  field-sizing: content;
}

/* Without a layer of its own, Chromium paints the button's bounding box into the rings. */
[aria-label='Hold to talk'] {
  will-change: transform;
}

/* With `hidden`, focusing an off-screen pin would scroll the map's container. */
section[aria-label='Map'] {
  overflow: clip;
}
