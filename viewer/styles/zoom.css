.zoom[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / 100%;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--color-dark);
  color: var(--color-onDark);
  user-select: none;
}

.zoom h2 {
  padding: 16px 20px;
  overflow: hidden;
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.zoom :focus-visible {
  outline-color: var(--color-brand);
}

.zoom-viewport {
  display: flex;
  overflow: auto;
  overscroll-behavior: contain;
}

.zoom-viewport canvas {
  flex: none;
  margin: auto;
}

.zoom-controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
  width: 100%;
  max-width: 480px;
  margin-inline: auto;
  padding: 16px 20px;
}

.zoom output {
  flex: 1 0 3em;
  font: var(--font-bodyStrong);
  text-align: center;
}

.zoom-in {
  margin-right: 8px;
}

.zoom-close {
  flex: 8 0 auto;
  background: var(--color-brand);
  color: var(--color-onBrand);
}
