import concurrently from 'concurrently';

import { EXPO_ENV } from './expoEnv.mjs';
import { prepareServerCommands } from './serverCommands.mjs';

const API_PORT = 8000;
const PORTAL_PORT = 8001;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const serverCommands = prepareServerCommands({
  // Every interface, so that a phone on the same network can connect.
  apiHost: '0.0.0.0',
  apiPort: API_PORT,
  portalPort: PORTAL_PORT,
});
const appCommands = [
  { name: 'metro', command: `expo start --dev-client --port ${METRO_PORT}`, env: EXPO_ENV },
  { name: 'preview', command: `expo start dev --web --port ${PREVIEW_PORT}`, env: EXPO_ENV },
];
const formatServerUrl = (port) =>
  serverCommands.length > 0
    ? `http://localhost:${port}`
    : 'not started; the wallet works without it';

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://localhost:${METRO_PORT}
  Server            ${formatServerUrl(API_PORT)}
  Fake portal       ${formatServerUrl(PORTAL_PORT)}

  Ctrl-C stops everything.
`);

concurrently([...serverCommands, ...appCommands], { prefixColors: ['auto'] }).result.catch(() => {
  process.exitCode = 1;
});
