/** Exports the Android and iOS release bundles, checks that they hold no dev code, and prints sizes. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { repositoryRoot } from './environment';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const DEVELOPMENT_SOURCE = /^\/(mobile\/)?(dev|test|e2e|bench|tools)\//;

const mobileDirectory = path.join(repositoryRoot, 'mobile');
const outputDirectory = path.join(mobileDirectory, 'dist');

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));
}

function formatTotalSize(relativePaths: string[]): string {
  const sizes = relativePaths.map((name) => statSync(path.join(outputDirectory, name)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(1)} MB`;
}

// Hermes ships no compiler for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
const exportOptions = ['--platform', 'android', '--platform', 'ios', '--source-maps'];

execFileSync(
  'npx',
  ['expo', 'export', ...exportOptions, ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    cwd: mobileDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPORT_WITHOUT_MAP_ARCHIVE: '1',
    },
  },
);

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle includes ${developmentSources.join(', ')}`);
  }
  const assetSize = formatTotalSize([...new Set(assets.map((asset) => asset.path))]);
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${assetSize}`);
}
