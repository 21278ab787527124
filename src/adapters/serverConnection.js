/** How the app reaches the server at `apiUrl`. Without one, only the offline features work. */
export function createServerConnection({ apiUrl = '', viewerUrl }) {
  const baseUrl = apiUrl.trim().replace(/\/+$/, '');
  return {
    apiUrl: baseUrl,
    viewerUrl: viewerUrl || `${baseUrl}/p`,
    fetch: (request) => fetch(request),
    openWebSocket: (url) => new WebSocket(url),
    // React Native cannot create a Blob from bytes; expo/fetch reads a part through `bytes()`.
    createFormPart: (bytes, name) => ({
      name,
      type: 'application/octet-stream',
      bytes: async () => bytes,
    }),
  };
}
