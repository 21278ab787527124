import { createPageLoader } from './createPageLoader';
import { createPassView } from './createPassView';
import { createServerClock } from './createServerClock';
import { showScreen } from './dom';
import { showMessage } from './showMessage';

const EXPIRY_CHECK_INTERVAL_MS = 1000;
const REVOCATION_CHECK_INTERVAL_MS = 25_000;

/** Calls `callback` every `intervalMs`, and when the tab becomes visible, until `signal` aborts. */
function scheduleCheck(callback, intervalMs, signal) {
  const timer = setInterval(callback, intervalMs);
  signal.addEventListener('abort', () => clearInterval(timer));
  // Browsers suspend the timers of a hidden tab.
  document.addEventListener('visibilitychange', () => document.hidden || callback(), { signal });
}

/** Shows the pass until it expires or is revoked. */
export function showPass({ manifest, serverTime, fetchPage, assertActive }) {
  const controller = new AbortController();
  const { signal } = controller;
  const getNow = createServerClock(serverTime);
  const expiresAt = new Date(manifest.expiresAt);
  const { element, pageViews, updateStatuses } = createPassView(manifest, {
    onRetry: () => loadPendingPages(),
    signal,
  });
  const loadPendingPages = createPageLoader({
    pageViews,
    fetchPage,
    onInactive: closePass,
    signal,
  });

  function closePass() {
    controller.abort();
    showMessage('pass_inactive');
  }

  function checkExpiry() {
    const now = getNow();
    if (now < expiresAt) updateStatuses(now);
    else closePass();
  }

  async function checkRevocation() {
    try {
      await assertActive();
      loadPendingPages();
    } catch (error) {
      // Any other failure leaves the pass open: a renter may be stopped where there is no signal.
      if (error.code === 'pass_inactive') closePass();
    }
  }

  showScreen(element);
  scheduleCheck(checkExpiry, EXPIRY_CHECK_INTERVAL_MS, signal);
  scheduleCheck(checkRevocation, REVOCATION_CHECK_INTERVAL_MS, signal);
  window.addEventListener('online', checkRevocation, { signal });
  checkExpiry();
  loadPendingPages();
}
