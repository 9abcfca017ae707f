import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPythonEnvironment, getPythonPath, repositoryRoot } from './environment';

/** Exports the feed at DATABASE_URL and runs each command with FEED_FILE naming it. */
export function runWithImportedFeed(commands: string[][]): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dimgo-'));
  const feedPath = path.join(temporaryDirectory, 'feed.sqlite');
  const options: ExecFileSyncOptions = {
    cwd: repositoryRoot,
    env: { ...getPythonEnvironment(), FEED_FILE: feedPath },
    stdio: 'inherit',
  };
  try {
    execFileSync(getPythonPath(), ['-m', 'dimgo', 'export-feed', feedPath], options);
    for (const [executable, ...commandArguments] of commands) {
      execFileSync(executable, commandArguments, options);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
