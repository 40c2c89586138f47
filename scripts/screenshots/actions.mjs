import { readFileSync } from 'node:fs';

/** Returns the text of `key` (`namespace:dotted.path`) in `language`. */
export function readText(language, key) {
  const [namespace, path] = key.split(':');
  const messages = JSON.parse(
    readFileSync(new URL(`../../locales/${language}/${namespace}.json`, import.meta.url), 'utf8'),
  );
  return path.split('.').reduce((node, name) => node[name], messages);
}

/** Screens lower in the stack stay in the page, so the last match is the visible one. */
export function tapTestId(page, testId) {
  return page.getByTestId(testId).last().click();
}

export function tapText(page, text) {
  return page.getByText(text, { exact: true }).last().click();
}

export function tapLabel(page, language, key) {
  return page.getByLabel(readText(language, key), { exact: true }).last().click();
}

export function closeSheet(page, language) {
  return page
    .getByRole('button', { name: readText(language, 'common:close'), exact: true })
    .last()
    .click();
}

export async function scrollBy(page, distance) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.7);
  await page.mouse.wheel(0, distance);
}
