:root {
  --phone-height: min(844px, 100vh - 48px);
  --phone-top: calc((100vh - var(--phone-height)) / 2);
}

.desk,
.phone-screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  background: var(--surfaceBase);
  color-scheme: light dark;
}

.framed {
  background: radial-gradient(circle at 35% 50%, var(--primaryContainer), var(--surfaceInput) 70%);
}

/* A React Native modal is put into the body, so it gets the screen's box too. */
.framed > .phone-screen,
#root:has(.framed) ~ div:has([aria-modal]) {
  position: fixed;
  top: var(--phone-top);
  left: calc(50% - 376px);
  width: 390px;
  height: var(--phone-height);
  border-radius: 28px;
  contain: strict;
}

.framed > .phone-screen {
  box-shadow:
    0 0 0 10px #05070c,
    0 0 0 11px #64748b,
    0 24px 60px rgb(15 23 42 / 40%);
}

.dev-tools {
  position: fixed;
  top: var(--phone-top);
  left: calc(50% + 66px);
  width: 320px;
  height: var(--phone-height);
  align-content: safe center;
  overflow-y: auto;
}

/* A phone's scroll bars take no room. */
body :not(.dev-tools) {
  scrollbar-width: none;
}

/* On a phone a covered screen keeps its size. With none, its list would mount every row. */
.phone-screen [style*='display: none']:has(main) {
  display: flex !important;
  visibility: hidden;
}
