* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: var(--color-background);
  text-size-adjust: 100%;
}

body {
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2 {
  font: var(--font-heading);
}

:focus-visible {
  outline: 3px solid var(--color-accent);
  outline-offset: 2px;
}

.column {
  max-width: 720px;
  margin-inline: auto;
  padding-inline: 20px;
}

header {
  padding: 18px 0 64px;
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--color-header);
  color: var(--color-onHeader);
}

header .column {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
}

h1 {
  flex: 1 1 7em;
  /* Fits on one line of a 320-pixel screen. */
  font-size: min(1.0625rem, 26px);
}

.access-label {
  font: var(--font-label);
}

main {
  margin-top: -46px;
  padding-bottom: 32px;
}

.card {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: 0 4px 16px var(--color-shadow);
}

.icon-definitions {
  display: none;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.mark {
  width: 28px;
  height: 28px;
}

button {
  border: 0;
  cursor: pointer;
  touch-action: manipulation;
}

button:active {
  opacity: 0.7;
}

button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}

.button {
  min-height: 54px;
  padding: 8px 28px;
  border-radius: var(--radius-button);
  background: var(--color-primary);
  color: var(--color-onPrimary);
  font: var(--font-heading);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border-radius: 50%;
  background: var(--color-darkSurface);
  color: var(--color-onDark);
}

.screen-reader-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

canvas {
  display: block;
  width: 100%;
  /* A canvas that is never the pointer's target has no "Save image" menu item. */
  pointer-events: none;
}

.tab-hidden canvas {
  visibility: hidden;
}

@media print {
  body > * {
    display: none !important;
  }

  body::before {
    content: 'This rental pass is read-only and can’t be printed.';
  }
}
