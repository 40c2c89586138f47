import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Stands in for `files.readAssetBase64`. The asset is a path, because the test mocks constants/fonts.js with this. */
export async function readFontBase64(asset) {
  return readFileSync(join(__dirname, '../../node_modules/@expo-google-fonts', asset), 'base64');
}

// Jest replaces every asset with the same number, which would not tell the fonts apart.
export const FONT_ASSETS = {
  Inter_400Regular: 'inter/400Regular/Inter_400Regular.ttf',
  Inter_600SemiBold: 'inter/600SemiBold/Inter_600SemiBold.ttf',
  NotoSansThai_400Regular: 'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  NotoSansThai_600SemiBold: 'noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf',
};

/** Prints each HTML document in Chromium, and returns its `{ pageTexts, overflowingPages, fontList }`. */
export function printPdfs(documents) {
  const options = { input: JSON.stringify(documents), encoding: 'utf8', maxBuffer: Infinity };
  return JSON.parse(execFileSync(process.execPath, [join(__dirname, 'printPdfs.mjs')], options));
}
