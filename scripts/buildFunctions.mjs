// Writes the deployable functions to build/functions. The engine is inlined, because it is in no registry.
import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'build/functions';

const { name, version, dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8'));
const { packages: lockedPackages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
const externalNames = Object.keys(dependencies).filter((packageName) => !packageName.startsWith('@saoek/'));

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: ['functions/index.js'],
  outfile: `${OUTPUT_DIRECTORY}/index.js`,
  bundle: true,
  platform: 'node',
  target: 'node22',
  format: 'esm',
  external: externalNames,
  logLevel: 'info',
});

const manifest = {
  name,
  version,
  private: true,
  type: 'module',
  main: 'index.js',
  engines: { node: '22' },
  dependencies: Object.fromEntries(
    externalNames.map((packageName) => [packageName, lockedPackages[`node_modules/${packageName}`].version]),
  ),
};
writeFileSync(`${OUTPUT_DIRECTORY}/package.json`, `${JSON.stringify(manifest, null, 2)}\n`);
if (existsSync('functions/.env')) copyFileSync('functions/.env', `${OUTPUT_DIRECTORY}/.env`);
