import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEV_SOURCE = /^\/(dev|tests|scripts)\//;

/**
 * Throws unless `outputDirectory` holds a source map for `platform` that lists the app and no development code.
 * Requiring /App.js proves that the paths have the form which DEV_SOURCE expects.
 */
export function assertProductionSources(outputDirectory, platform) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources);
  if (!sources.includes('/App.js')) throw new Error(`No source map in ${directory} lists /App.js.`);

  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);
}
