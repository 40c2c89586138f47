// Exports the Hermes bundles of the production entry into build/app, and fails if either contains dev/ code.
import { execFileSync } from 'node:child_process';
import { assertProductionSources } from './bundleSources.mjs';

const OUTPUT_DIRECTORY = 'build/app';
const PLATFORMS = ['android', 'ios'];

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) assertProductionSources(OUTPUT_DIRECTORY, platform);
