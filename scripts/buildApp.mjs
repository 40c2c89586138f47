// Exports the Hermes bundles of the production entry into build/app, and fails if either contains dev/ code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/app';

const exportArguments = [
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
execFileSync('npx', ['expo', ...exportArguments], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

for (const file of readdirSync(OUTPUT_DIRECTORY, { recursive: true }).filter((name) => name.endsWith('.map'))) {
  const { sources } = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, file), 'utf8'));
  const devSources = sources.filter((source) => /^\/?(dev|tests)\//.test(source));
  if (devSources.length > 0) throw new Error(`The bundle of ${file} contains ${devSources.join(', ')}.`);
}
