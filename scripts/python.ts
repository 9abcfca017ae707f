/** Runs the server's Python interpreter: `python.ts [--cwd DIRECTORY] ARGUMENTS...`. */
import { spawn } from 'node:child_process';

import { getPythonEnvironment, getPythonPath } from './environment';

const pythonArguments = process.argv.slice(2);
const cwd = pythonArguments[0] === '--cwd' ? pythonArguments.splice(0, 2)[1] : undefined;

const python = spawn(getPythonPath(), pythonArguments, {
  cwd,
  env: getPythonEnvironment(),
  stdio: 'inherit',
});
// Ctrl+C reaches Python through the process group, and a second SIGINT would cut its shutdown short.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => python.kill('SIGTERM'));
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
