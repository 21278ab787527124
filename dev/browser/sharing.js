import { readBlob } from './blobs';

const copyText = (text) => navigator.clipboard.writeText(text);

/** A shared file becomes a download, and shared text goes to the clipboard. */
export const createBrowserSharing = (fileSystem) => ({
  async shareFile(uri) {
    const href = URL.createObjectURL(await readBlob(fileSystem, uri));
    Object.assign(document.createElement('a'), { href, download: uri.split('/').at(-1) }).click();
  },
  shareText: copyText,
  copyText,
});
