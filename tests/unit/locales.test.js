import { resources } from '../../locales';

/** Lists each key with the placeholders of its text. Plural forms count as one key, since Thai has only one. */
function listKeys(node, path = '') {
  if (typeof node !== 'string')
    return Object.entries(node).flatMap(([key, child]) => listKeys(child, `${path}.${key}`));
  if (path.endsWith('_one')) return [];
  return [`${path} ${[...new Set(node.match(/{{\w+}}/g))].sort()}`];
}

test('Thai and English have the same keys and placeholders', () => {
  expect(listKeys(resources.th).sort()).toEqual(listKeys(resources.en).sort());
});

// Hermes lacks Intl.PluralRules, so i18next asks for `_one` in Thai too, and shows the English text if it is missing.
test('Thai has every singular form that English has', () => {
  const listSingularKeys = (language) =>
    JSON.stringify(resources[language])
      .match(/"\w+_one":/g)
      .sort();
  expect(listSingularKeys('th')).toEqual(listSingularKeys('en'));
});
