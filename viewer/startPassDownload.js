import { MANIFEST_FILE_INDEX } from '../src/features/Passes/passFormat';
import { AppError } from '../src/utils/AppError';
import { createPassClient } from './createPassClient';
import { parsePassLink } from './parsePassLink';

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

/** Requests the manifest and the first page in parallel, and resolves with the manifest. */
export async function startPassDownload(fragment) {
  const client = createPassClient(parsePassLink(fragment));
  if (!window.isSecureContext) {
    throw new AppError('insecure_context', `Web Crypto is unavailable on ${location.origin}`);
  }
  const manifestRequest = client.fetchManifest();
  const fetchPage = prefetchFirstPage(client);
  const { manifest, serverTime } = await manifestRequest;
  return { manifest, serverTime, fetchPage, assertActive: client.assertActive };
}
