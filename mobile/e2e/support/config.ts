import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

// Other ports than those of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8182);
const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
const API_START_TIME = '2027-01-13T09:41+0800';

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  }
  return chromiumPath;
}

/** `apiArguments` follow `python -m`. */
export function createPlaywrightConfig(apiArguments: string): PlaywrightTestConfig {
  return {
    outputDir: path.join(REPOSITORY_ROOT, 'test-results'),
    timeout: 300_000,
    expect: { timeout: 30_000 },
    fullyParallel: true,
    workers: 2,
    maxFailures: process.env.CI ? 3 : 0,
    reporter: 'list',
    use: {
      baseURL: `http://localhost:${PREVIEW_PORT}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-HK',
      timezoneId: 'Asia/Hong_Kong',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        // The resolver rule keeps the browser from reaching any other machine.
        args: [
          '--enable-unsafe-swiftshader',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
        ],
      },
    },
    webServer: [
      {
        command: `npx tsx scripts/python.ts -m ${apiArguments} --port ${API_PORT} --now ${API_START_TIME}`,
        cwd: REPOSITORY_ROOT,
        url: `${API_URL}/timetable/version`,
        timeout: 180_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
      {
        command: `npx expo start --web --no-dev --port ${PREVIEW_PORT}`,
        cwd: path.join(REPOSITORY_ROOT, 'mobile/dev'),
        port: PREVIEW_PORT,
        timeout: 180_000,
        env: {
          BROWSER: 'none',
          // Turns off Metro's file watcher.
          CI: '1',
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
          EXPO_UNSTABLE_HEADLESS: '1',
          EXPO_PUBLIC_API_URL: API_URL,
        },
      },
    ],
  };
}
