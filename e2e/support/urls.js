// E2E_BASE_PORT moves the three ports, so that two checkouts can run browser tests at once.
const API_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);
const PORTAL_PORT = API_PORT + 1;
const PREVIEW_PORT = API_PORT + 2;

module.exports = {
  API_PORT,
  PORTAL_PORT,
  PREVIEW_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PORTAL_URL: `http://127.0.0.1:${PORTAL_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
};
