// These functions run in the page.

/**
 * Playwright checks that a control is enabled some frames before it clicks, and a tap guard that
 * starts in between drops the click. So does a busy button. Playwright repeats its hit test during
 * the click, so with this style it waits until the control accepts the click.
 */
export function excludeInactiveControlsFromHitTests() {
  const inactiveControl = ':is([aria-disabled=true], [role=button][aria-busy=true])';
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `${inactiveControl}, ${inactiveControl} * { pointer-events: none !important }`,
  );
  document.adoptedStyleSheets = [styleSheet];
}

export function restoreDefaultHitTests() {
  document.adoptedStyleSheets = [];
}
