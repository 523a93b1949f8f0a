:root {
  color-scheme: light dark;
  --ground: light-dark(#e9e7f0, #060608);
  --paper: light-dark(#ffffff, #1b1a22);
  --ink: light-dark(#17151f, #f6f5fa);
  --soft: light-dark(#514e60, #aeacba);
  --edge: light-dark(#17151f24, #ffffff24);
  --accent: light-dark(#6239d6, #b9a2ff);
  --panel: 340px;
  background: var(--ground);
}

/*
 * An inactive screen keeps its layout, as on a phone. Under `display: none` FlashList measures
 * each row at height 0 and mounts all of them.
 */
main [aria-hidden='true']:has(h1) {
  display: flex !important;
  content-visibility: hidden;
}

/* Yoga's default flex-shrink is 0 and CSS's is 1, which would hide text overflow in rows. */
:where([dir='auto']) {
  flex-shrink: 0;
}

.preview {
  color: var(--ink);
  font:
    13px/1.4 MonaRegular,
    system-ui,
    sans-serif;
}
.preview h2 {
  margin: 0;
  font:
    19px MonaBold,
    system-ui,
    sans-serif;
}
.preview :is(p, dt, legend) {
  margin: 0;
  padding: 0;
  color: var(--soft);
}
.preview button {
  min-height: 28px;
  padding: 0 10px;
  border: 1px solid var(--edge);
  border-radius: 99px;
  background: var(--paper);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview button:is([aria-pressed='true'], [value='yes']) {
  border-color: var(--accent);
  color: var(--accent);
}

dialog.preview {
  max-width: min(320px, 75vw);
  padding: 20px;
  border: 1px solid var(--edge);
  border-radius: 24px;
  background: var(--paper);
  font-size: 15px;
}
dialog.preview::backdrop {
  background: #0009;
}
dialog.preview :is(p, form) {
  display: flex;
  gap: 8px;
  margin-top: 12px;
}
dialog.preview button {
  flex: auto;
  min-height: 48px;
}

.panel .groups {
  display: grid;
  gap: 10px;
  padding: 16px 24px;
  overflow-y: auto;
}
.panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 5px;
  margin: 0;
  padding: 4px 0 0;
  border: 0;
}
.panel dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 2px 12px;
  margin: 0;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--paper);
}
.panel dd {
  margin: 0;
}
.panel .buzz {
  animation: buzz 150ms ease-out;
}
@keyframes buzz {
  from {
    translate: 6px;
  }
}

/* Narrow: a strip above the app, which unfolds by pushing it down. */
@media (max-width: 899px) {
  #root:has(.panel) {
    flex-direction: column;
  }
  .panel {
    background: var(--ground);
  }
  .panel .fold {
    width: 100%;
    border: 0;
    background: none;
  }
  .panel .groups {
    max-height: 36vh;
  }
  .panel[data-open='false'] .groups {
    display: none;
  }
}

/* Wide: the body is the phone. Its transform keeps the app's sheets inside it. */
@media (min-width: 900px) {
  html:has(.panel) {
    display: grid;
    place-items: center;
    padding-right: var(--panel);
    overflow: hidden;
  }
  html body:has(.panel) {
    width: 390px;
    height: min(844px, 100vh - 24px);
    overflow: visible;
    transform: translateX(0);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px var(--edge),
      0 20px 60px #0003;
  }
  html body:has(.panel[data-tablet='true']) {
    width: calc(100vw - var(--panel) - 24px);
  }
  body:has(.panel) :is(main, [aria-modal]) {
    border-radius: 28px;
    overflow: hidden;
  }
  .panel {
    position: absolute;
    inset: 0 auto 0 100%;
    display: flex;
    flex-direction: column;
    width: var(--panel);
  }
  .panel .fold {
    display: none;
  }
}
