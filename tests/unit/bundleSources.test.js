import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { assertProductionSources } from '../../scripts/bundleSources.mjs';

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'saoek-bundle-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function checkSources(sources) {
  const directory = join(outputDirectory, '_expo/static/js/ios');
  mkdirSync(directory, { recursive: true });
  writeFileSync(join(directory, 'index.hbc.map'), JSON.stringify({ sources }));
  assertProductionSources(outputDirectory, 'ios');
}

test('a bundle of the app and its libraries is accepted', () => {
  expect(() => checkSources(['/index.js', '/App.js', '/node_modules/expo/src/dev/index.js'])).not.toThrow();
});

test('a bundle with a stand-in is refused, and the error names the file', () => {
  expect(() => checkSources(['/App.js', '/dev/standIns/memoryCloud.js'])).toThrow('/dev/standIns/memoryCloud.js');
});

test('a source map with paths in another form is refused', () => {
  expect(() => checkSources(['../App.js', '../dev/index.js'])).toThrow('lists /App.js');
});
