const SAVE_AND_PRINT_KEYS = ['s', 'p'];

const preventDefault = (event) => event.preventDefault();

function updatePageVisibility() {
  document.documentElement.classList.toggle('tab-hidden', document.hidden);
}

/** Turns off the browser's ways of saving a page. The print stylesheet covers its Print menu. */
export function restrictCopying() {
  document.addEventListener('contextmenu', preventDefault);
  document.addEventListener('dragstart', preventDefault);
  document.addEventListener('keydown', (event) => {
    const isShortcut = event.ctrlKey || event.metaKey;
    if (isShortcut && SAVE_AND_PRINT_KEYS.includes(event.key.toLowerCase())) event.preventDefault();
  });
  document.addEventListener('visibilitychange', updatePageVisibility);
  updatePageVisibility();
}
