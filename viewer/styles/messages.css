.message {
  display: grid;
  justify-items: center;
  gap: 20px;
  padding: 36px 20px;
  text-align: center;
}

.message-icon {
  padding: 22px;
  border-radius: 50%;
  background: var(--color-surfaceMuted);
}

.message-icon .icon {
  display: block;
  width: 36px;
  height: 36px;
  stroke-width: 1.7;
}

.message h2 {
  font: var(--font-subtitle);
  text-wrap: balance;
}

.message p {
  max-width: 26em;
  margin: 8px auto 0;
  color: var(--color-textMuted);
}

.message .button {
  width: 100%;
  max-width: 360px;
}

.loading-text {
  margin: 20px 0 12px;
  color: var(--color-textMuted);
}

.skeleton {
  border-radius: 8px;
  background: var(--color-border);
}

.skeleton-card {
  display: grid;
  gap: 24px;
}

.skeleton-plate {
  width: 100px;
  height: 36px;
}

.skeleton-line {
  height: 38px;
}

.skeleton-page {
  aspect-ratio: 17 / 22;
}

@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 0.9s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
