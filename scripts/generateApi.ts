/** Regenerates `backend/openapi.json` from the server, and the app's API types from that file. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString } from 'openapi-typescript';

import {
  backendDirectory,
  getPythonEnvironment,
  getPythonPath,
  repositoryRoot,
} from './environment';

async function generateApi(): Promise<void> {
  const openapiJson = execFileSync(getPythonPath(), ['-m', 'dimgo', 'print-openapi'], {
    env: getPythonEnvironment(),
    encoding: 'utf8',
  });
  writeFileSync(path.join(backendDirectory, 'openapi.json'), openapiJson);

  const header = '// Generated from backend/openapi.json by `npm run generate:api`. Do not edit.\n';
  const types = astToString(await openapiTS(openapiJson));
  writeFileSync(path.join(repositoryRoot, 'mobile/src/api/schema.ts'), header + types);
}

void generateApi();
