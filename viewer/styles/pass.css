.vehicle,
.document-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
}

.plate {
  padding: 0 9px 1px;
  border: 2px solid;
  border-radius: 7px;
  font: var(--font-plateMedium);
  letter-spacing: 0.06em;
}

.vehicle-description,
dd {
  font: var(--font-bodyStrong);
}

.pass-details {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8rem, 100%), 1fr));
  gap: 12px;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--color-border);
}

dt,
.notice,
.disclaimer,
.document-heading p {
  color: var(--color-textMuted);
  font: var(--font-caption);
}

.notice {
  display: flex;
  gap: 10px;
  margin-top: 14px;
}

.notice .icon {
  width: 1.4em;
  height: 1.4em;
}

.disclaimer {
  margin-top: 24px;
  text-align: center;
  text-wrap: balance;
}

.document {
  display: grid;
  gap: 12px;
  margin-top: 18px;
}

.badge {
  display: flex;
  align-items: center;
  gap: 0.4em;
  padding: 5px 0.8em 5px 0.65em;
  border-radius: 2em;
  background: var(--badge-fill);
  color: var(--badge-text);
  font: var(--font-label);
}

.badge .icon {
  width: 1.05em;
  height: 1.05em;
  border-radius: 50%;
  background: var(--badge-text);
  stroke: var(--badge-fill);
  stroke-width: 2.6;
}

/* The canvas, the zoom button and the message share one grid cell. */
.page {
  display: grid;
  grid-template-columns: 100%;
  overflow: hidden;
  border-radius: 8px;
  background: var(--color-surface);
  box-shadow: 0 2px 8px var(--color-shadow);
}

.page > * {
  grid-area: 1 / 1;
}

.page[data-state='drawn'] {
  cursor: zoom-in;
}

.page-zoom {
  place-self: end;
  margin: 6px;
  padding: 6px;
  background: var(--color-scrim) content-box;
}

.page-zoom .icon {
  width: 18px;
  height: 18px;
}

.page-zoom:focus-visible {
  outline-color: var(--color-officerValid);
  outline-offset: -3px;
}

.page-message {
  display: grid;
  justify-items: center;
  place-self: center;
  gap: 16px;
  padding: 20px;
  color: var(--color-textMuted);
  text-align: center;
}

.page[data-state='altered'] .page-message {
  color: var(--color-danger);
}

.page:not([data-state='drawn'], [data-state='downloaded']) .page-zoom,
.page:not([data-state='failed']) .page-retry {
  display: none;
}
