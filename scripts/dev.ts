/** Starts the dev API, Metro for the phone and the browser preview, and stops them together. */
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { getPythonEnvironment, getPythonPath, repositoryRoot } from './environment';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Without these, Expo calls its servers, downloads a debugger and opens a browser at start.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs `command` to its end, and exits with its code if it fails. It prints its own cause. */
function runOrExit(command: string, environment: NodeJS.ProcessEnv): void {
  const { status } = spawnSync(command, {
    cwd: repositoryRoot,
    env: environment,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  );
}

function startDevServers(): void {
  const python = `"${getPythonPath()}"`;
  const environment = getPythonEnvironment();
  runOrExit(`${python} -m dev.check_prerequisites`, environment);
  runOrExit(`${python} -m dev.prepare_database`, environment);
  runOrExit('npm run --silent build:map', environment);

  const lanAddress = findLanAddress();
  const localApiUrl = `http://localhost:${API_PORT}`;
  const phoneApiUrl = environment.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${API_PORT}`;
  console.log(`
  API              ${localApiUrl} (reference at /docs)
  Browser preview  http://localhost:${PREVIEW_PORT}
  Metro            http://${lanAddress}:${METRO_PORT} (a development build on a phone; API at ${phoneApiUrl})

  Ctrl+C stops all three.
`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `${python} -m dev.serve --host 0.0.0.0 --port ${API_PORT}`,
        env: environment,
      },
      {
        name: 'metro',
        command: `npx expo start --port ${METRO_PORT}`,
        cwd: path.join(repositoryRoot, 'mobile'),
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        command: `npx expo start --web --port ${PREVIEW_PORT}`,
        cwd: path.join(repositoryRoot, 'mobile/dev'),
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: localApiUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['auto'], padPrefix: true },
  );
  result.catch(() => {
    process.exitCode = 1;
  });
}

startDevServers();
