import { normalizeDigits } from './parseNumber';

function normalizeText(text) {
  return normalizeDigits(text)
    .toLowerCase()
    .replace(/(\d)\s*[x×*]\s*/g, '$1x')
    .replace(/[-\u200B]/g, '');
}

/** Returns the items whose text contains every word of `query`, ignoring case, spacing, digit script and × versus x. */
export function filterByQuery(items, query, getText) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item)).replace(/\s/g, '');
    return words.every((word) => text.includes(word));
  });
}
