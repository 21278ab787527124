import { MANIFEST_FILE_INDEX } from '../src/features/Passes/passFormat';
import { createPassClient } from './createPassClient';
import { cloneTemplate, showScreen } from './dom';
import { parsePassLink } from './parsePassLink';
import { restrictCopying } from './restrictCopying';
import { showMessage } from './showMessage';
import { showPass } from './showPass';

const FIRST_PAGE_FILE_INDEX = MANIFEST_FILE_INDEX + 1;

/** Starts downloading the first page, and returns a `fetchPage` that uses that download once. */
function prefetchFirstPage(client) {
  let prefetchedPage = client.fetchPage(FIRST_PAGE_FILE_INDEX);
  // Nothing awaits this promise if the manifest fails, and that failure is the one reported.
  prefetchedPage.catch(() => {});

  return function fetchPage(fileIndex) {
    if (fileIndex !== FIRST_PAGE_FILE_INDEX || !prefetchedPage) return client.fetchPage(fileIndex);
    const page = prefetchedPage;
    prefetchedPage = null;
    return page;
  };
}

async function openPass(link) {
  showScreen(cloneTemplate('loading'));
  try {
    const client = createPassClient(link);
    const manifestRequest = client.fetchManifest();
    const fetchPage = prefetchFirstPage(client);
    const { manifest, serverTime } = await manifestRequest;
    showPass({ manifest, serverTime, fetchPage, assertActive: client.assertActive });
  } catch (error) {
    showMessage(error.code, () => openPass(link));
  }
}

restrictCopying();
// Two passes differ only in the fragment, so opening a second one in this tab loads no document.
window.addEventListener('hashchange', () => location.reload());

const link = parsePassLink(location.hash);
if (!link) showMessage('incomplete_link');
else if (!window.isSecureContext) showMessage('insecure_context');
else openPass(link);
