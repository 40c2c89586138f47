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
