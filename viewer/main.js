import { cloneTemplate, showScreen } from './dom';
import { restrictCopying } from './restrictCopying';
import { showMessage } from './showMessage';
import { showPass } from './showPass';
import { startPassDownload } from './startPassDownload';

// This script runs before the body is parsed: it can send requests, but not yet show a screen.
const documentParsing = new Promise((resolve) => {
  document.addEventListener('DOMContentLoaded', resolve);
});

async function showLoadingScreen() {
  await documentParsing;
  showScreen(cloneTemplate('loading'));
}

async function openPass() {
  try {
    const [pass] = await Promise.all([startPassDownload(location.hash), showLoadingScreen()]);
    showPass(pass);
  } catch (error) {
    await documentParsing;
    showMessage(error.code, openPass);
  }
}

openPass();
restrictCopying();
// Two passes differ only in the fragment, so opening a second one in this tab loads no document.
window.addEventListener('hashchange', () => location.reload());
