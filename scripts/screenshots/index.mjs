// Captures the browser preview into screenshots/<language>-<width>/.
// Usage: npm run screenshots -- [scene file ...] [--language th] [--width 390] [--only name] [--large-text] [--skip-export]
//
// Each file in scenes/ exports `scenes`: `[{ name, setup, run }]`. `setup` is JSON for dev/preview/sceneServices.js, or
// a function of the language that returns it. `run({ page, capture, language })` drives the app and captures images.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { launchChromium } from '../chromium.mjs';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const LARGE_TEXT_SCALE = 1.3;
const ANIMATION_DURATION_MS = 700;

// Requests to this origin are answered from the exported files, so no server runs.
const ORIGIN = 'http://localhost:19999';

const rootDirectory = fileURLToPath(new URL('../..', import.meta.url));
const exportDirectory = join(rootDirectory, 'dev/dist');
const scenesDirectory = new URL('./scenes/', import.meta.url);
const { values: options, positionals: sceneFileNames } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string' },
    width: { type: 'string' },
    only: { type: 'string' },
    'large-text': { type: 'boolean' },
    'skip-export': { type: 'boolean' },
  },
});

async function loadScenes() {
  const files = readdirSync(scenesDirectory).filter(
    (file) => sceneFileNames.length === 0 || sceneFileNames.includes(file.replace('.mjs', '')),
  );
  const modules = await Promise.all(files.map((file) => import(new URL(file, scenesDirectory))));
  return modules.flatMap((module) => module.scenes).filter(({ name }) => !options.only || name.includes(options.only));
}

function serveExportedFile(route) {
  const { pathname } = new URL(route.request().url());
  const path = join(exportDirectory, pathname === '/' ? 'index.html' : decodeURIComponent(pathname));
  return existsSync(path) ? route.fulfill({ path }) : route.fulfill({ status: 404 });
}

/** Runs in the page. A browser has no system font scale, so this enlarges each text and field as a phone would. */
function enlargeText(scale) {
  const { document, getComputedStyle, MutationObserver } = globalThis;
  const enlarged = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('div[dir], h1, input, textarea')) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (enlarged.has(element) || !/Inter|Noto/.test(fontFamily)) continue;
      enlarged.add(element);
      element.style.fontSize = `${scale * parseFloat(fontSize)}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${scale * parseFloat(lineHeight)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

async function runScene(browser, scene, language, viewport) {
  const outputDirectory = join(
    rootDirectory,
    'screenshots',
    `${language}-${viewport.width}${options['large-text'] ? '-large' : ''}`,
  );
  mkdirSync(outputDirectory, { recursive: true });
  const context = await browser.newContext({ viewport, deviceScaleFactor: 1.5 });
  await context.route(`${ORIGIN}/**`, serveExportedFile);
  const setup = typeof scene.setup === 'function' ? scene.setup(language) : scene.setup;
  await context.addInitScript((screenshotScene) => Object.assign(globalThis, { screenshotScene }), {
    ...setup,
    language,
  });
  if (options['large-text']) await context.addInitScript(enlargeText, LARGE_TEXT_SCALE);
  const page = await context.newPage();
  page.on('pageerror', (error) => {
    console.error(`${scene.name}: ${error.stack}`);
    process.exitCode = 1;
  });

  async function capture(stateName) {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: join(outputDirectory, `${scene.name}-${stateName}.png`) });
  }

  try {
    await page.goto(ORIGIN);
    await scene.run({ page, capture, language });
  } catch (error) {
    console.error(`${scene.name} (${language}, ${viewport.width}): ${error.message}`);
    process.exitCode = 1;
    await capture('failed');
  }
  await context.close();
}

if (!options['skip-export']) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: join(rootDirectory, 'dev'),
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
const browser = await launchChromium();
const languages = options.language ? [options.language] : ['th', 'en'];
const viewports = VIEWPORTS.filter(({ width }) => !options.width || width === Number(options.width));
for (const scene of await loadScenes()) {
  await Promise.all(
    languages.flatMap((language) => viewports.map((viewport) => runScene(browser, scene, language, viewport))),
  );
  console.log(scene.name);
}
await browser.close();
