/** A `fetch` that records requests, and answers each `METHOD /path` as `setResponse` says. */
export function createFakeServer(network) {
  const responses = new Map();
  const requests = [];

  async function fetch(request) {
    if (!network.isOnline()) throw new TypeError('Network request failed');
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    requests.push({
      route,
      headers: Object.fromEntries(request.headers),
      body: isJson ? await request.json() : null,
    });
    const { body, status } = responses.get(route) ?? {
      body: { code: 'server_error' },
      status: 500,
    };
    return new Response(body && JSON.stringify(body), { status });
  }

  return {
    fetch,
    setResponse: (route, body, status = 200) => responses.set(route, { body, status }),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
