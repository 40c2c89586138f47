// Reads a JSON list of HTML documents from stdin, prints each in Chromium, and writes a JSON list of what it found.
// It is a process of its own because Playwright cannot load under the phone presets of Jest.
import { execFileSync } from 'node:child_process';
import { json } from 'node:stream/consumers';
import { launchChromium } from '../../scripts/chromium.mjs';

const MAXIMUM_BUFFER_BYTES = 64 * 1024 * 1024;

/** Runs in the page. */
function listOverflowingPages() {
  const isOverflowing = (main) => main.scrollHeight > main.clientHeight || main.scrollWidth > main.clientWidth;
  return [...document.querySelectorAll('main')].flatMap((main, index) => (isOverflowing(main) ? [index + 1] : []));
}

function runPoppler(command, commandArguments, pdf) {
  return execFileSync(command, commandArguments, { input: pdf, encoding: 'utf8', maxBuffer: MAXIMUM_BUFFER_BYTES });
}

const browser = await launchChromium();
const page = await browser.newPage();
const pdfs = [];
for (const html of await json(process.stdin)) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  // The size and margins that services/printer.js passes to expo-print.
  const pdf = await page.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` });
  pdfs.push({
    overflowingPages: await page.evaluate(listOverflowingPages),
    pageTexts: runPoppler('pdftotext', ['-layout', '-', '-'], pdf).split('\f').slice(0, -1),
    fontList: runPoppler('pdffonts', ['-'], pdf),
  });
}
await browser.close();
process.stdout.write(JSON.stringify(pdfs));
