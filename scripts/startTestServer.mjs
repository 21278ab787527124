import concurrently from 'concurrently';

import { prepareServerCommands } from './serverCommands.mjs';

const [apiPort, portalPort] = process.argv.slice(2);
const commands = prepareServerCommands({
  apiHost: '127.0.0.1',
  apiPort,
  portalPort,
  databaseSuffix: `_e2e_${apiPort}`,
});

await concurrently(commands).result;
