import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../../', import.meta.url));

const PROJECT_ID = 'demo-saoek';
const LOOPBACK = '127.0.0.1';
const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

async function findFreePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, LOOPBACK));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** The CLI takes hosts and ports only from its configuration file, so each run gets a copy of firebase.dev.json. */
async function createConfiguration({ host, useFreePorts }) {
  const configuration = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'firebase.dev.json'), 'utf8'));
  const { emulators } = configuration;
  const freePorts = await findFreePorts(8);
  for (const name of ['auth', 'firestore', 'functions']) {
    emulators[name] = { host, port: useFreePorts ? freePorts.pop() : emulators[name].port };
  }
  for (const name of ['hub', 'logging', 'eventarc', 'tasks']) {
    emulators[name] = { host: LOOPBACK, port: freePorts.pop() };
  }
  emulators.firestore.websocketPort = freePorts.pop();
  return configuration;
}

/**
 * Gives the CLI its own settings directory, which hides the developer's Google login from the emulators. The recent
 * `motd.fetched` keeps it from requesting its message of the day.
 */
function createCliEnvironment(stateDirectory) {
  const settingsDirectory = path.join(stateDirectory, 'settings');
  mkdirSync(path.join(settingsDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(settingsDirectory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return { XDG_CONFIG_HOME: settingsDirectory, NO_UPDATE_NOTIFIER: '1', FUNCTIONS_DISCOVERY_TIMEOUT: '120' };
}

function waitUntilReady(cli, onOutput) {
  return new Promise((resolve, reject) => {
    const lines = [];
    const rejectWithOutput = (message) => reject(new Error([message, ...lines].join('\n')));
    for (const stream of [cli.stdout, cli.stderr]) {
      createInterface({ input: stream }).on('line', (line) => {
        lines.push(line);
        onOutput(line);
        if (line.includes(LOAD_FAILURE_MESSAGE)) rejectWithOutput('dev/functions failed to load.');
        if (line.includes(READY_MESSAGE)) resolve();
      });
    }
    cli.on('error', (error) => rejectWithOutput(`The Firebase CLI must be on PATH as "firebase": ${error.message}`));
    cli.on('close', (exitCode) => rejectWithOutput(`The Firebase CLI exited with code ${exitCode}.`));
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators and returns `{ environment, stop }`. `environment` holds the
 * variables that point clients and the Admin SDK at them. With `persist`, their data is kept in `stateDirectory`
 * between runs. `variables` are added to the environment of the functions.
 */
export async function startEmulators({
  stateDirectory,
  variables,
  onOutput,
  host = LOOPBACK,
  useFreePorts = false,
  persist = false,
}) {
  const configuration = await createConfiguration({ host, useFreePorts });
  const configurationPath = path.join(ROOT_DIRECTORY, `firebase.${process.pid}.local`);
  writeFileSync(configurationPath, JSON.stringify(configuration));

  const sharedEnvironment = { METADATA_SERVER_DETECTION: 'none', SAOEK_STATE_DIRECTORY: stateDirectory, ...variables };
  const cliArguments = ['emulators:start', '--project', PROJECT_ID, '--config', configurationPath];
  if (persist) {
    const dataDirectory = path.join(stateDirectory, 'emulators');
    mkdirSync(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }
  // A process group of its own keeps Ctrl+C from reaching the CLI twice, which would skip its clean shutdown.
  const cli = spawn('firebase', cliArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...sharedEnvironment, ...createCliEnvironment(stateDirectory) },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exit = new Promise((resolve) => cli.on('exit', resolve).on('error', resolve));

  async function stop() {
    cli.kill('SIGINT');
    await exit;
    rmSync(configurationPath, { force: true });
  }

  await waitUntilReady(cli, onOutput).catch(async (error) => {
    await stop();
    throw error;
  });

  const { auth, firestore, functions } = configuration.emulators;
  const environment = {
    ...sharedEnvironment,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${auth.port}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${firestore.port}`,
    SAOEK_FUNCTIONS_URL: `http://${LOOPBACK}:${functions.port}/${PROJECT_ID}/us-central1`,
  };
  return { environment, stop };
}
