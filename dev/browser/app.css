/* Makes the app's components look and behave in a browser as they do on a phone. */

input,
textarea,
.bg-scrim {
  outline: none;
}

input:placeholder-shown,
textarea:placeholder-shown {
  color: var(--foreground);
}

/* A multiline TextInput grows with its text. */
textarea[aria-label='Message'] {
  field-sizing: content;
}

/* Without a layer of its own, Chromium paints the button's bounding box into the rings. */
[aria-label^='Hold to talk'] {
  will-change: transform;
}

/* With `hidden`, focusing an off-screen pin, or a field of an opening sheet, would scroll its container. */
section[aria-label='Map'],
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A SwitchRow is one control. Its Switch is drawn at a phone's size, without the nested checkbox. */
[role='switch'] input {
  display: none;
}

[role='switch'] div:has(> input) {
  width: 52px !important;
  height: 32px !important;
}

[role='switch'] div:has(+ div + input) {
  height: 100%;
  border-radius: 16px !important;
}

[role='switch'] div:has(+ input) {
  top: 4px;
  left: 4px;
  width: 24px !important;
  height: 24px !important;
  margin: 0 !important;
  background-color: white !important;
}

[role='switch'][aria-checked='true'] div:has(+ input) {
  left: 24px;
}
