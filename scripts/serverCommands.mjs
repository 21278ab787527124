import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

function prepareServices(env) {
  const result = spawnSync('uv', ['run', 'python', '-m', 'dev.prepare_services'], {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (result.status !== 0) {
    console.error('The server cannot start. Install uv, then run `uv sync --project server`.');
    return { database: false, broker: false };
  }
  return JSON.parse(result.stdout);
}

/**
 * Creates and migrates the database, then returns a `concurrently` command for each server process
 * whose services are reachable. `databaseSuffix` is appended to the name in DATABASE_URL.
 */
export function prepareServerCommands({ apiHost, apiPort, portalPort, databaseSuffix = '' }) {
  const portalUrl = `http://127.0.0.1:${portalPort}`;
  const dataDirectory = `var/${apiPort}`;
  const env = {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DEV_DATABASE_SUFFIX: databaseSuffix,
    MEDIA_ROOT: `${dataDirectory}/files`,
    TICKET_PORTAL_URL: portalUrl,
    CERTIFICATE_PORTAL_URL: portalUrl,
    PYTHONUNBUFFERED: '1',
  };
  mkdirSync(`server/${dataDirectory}`, { recursive: true });

  const { database, broker } = prepareServices(env);
  if (!database) return [];

  const webCommands = {
    server: `python manage.py runserver ${apiHost}:${apiPort}`,
    portal: `python -m dev.fake_portal --port ${portalPort}`,
  };
  const brokerCommands = {
    worker: 'celery --quiet --app config worker --pool threads --concurrency 4',
    beat: `celery --quiet --app config beat --schedule ${dataDirectory}/beat-schedule`,
  };
  return Object.entries({ ...webCommands, ...(broker && brokerCommands) }).map(
    ([name, command]) => ({ name, command: `uv run ${command}`, cwd: 'server', env }),
  );
}
