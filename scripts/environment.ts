import { existsSync } from 'node:fs';
import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '..');
export const backendDirectory = path.join(repositoryRoot, 'backend');

/** The interpreter of the virtual environment that the README creates. */
export function getPythonPath(): string {
  const executable = process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python';
  const pythonPath = path.join(backendDirectory, '.venv', executable);
  if (!existsSync(pythonPath)) {
    console.error(
      "The server's Python packages are missing. Install them with:\n" +
        '  python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements.txt',
    );
    process.exit(1);
  }
  return pythonPath;
}

/** Adds the variables of `.env` to `process.env`; variables that are already set keep their value. */
export function loadEnvironmentFile(): void {
  const environmentFile = path.join(repositoryRoot, '.env');
  if (existsSync(environmentFile)) {
    process.loadEnvFile(environmentFile);
  }
}

/** The process environment, with the server's packages on `PYTHONPATH`. */
export function getPythonEnvironment(): NodeJS.ProcessEnv {
  loadEnvironmentFile();
  const importPaths = [path.join(backendDirectory, 'src'), backendDirectory];
  return { ...process.env, PYTHONPATH: importPaths.join(path.delimiter) };
}
