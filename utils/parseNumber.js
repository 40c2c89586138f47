const THAI_ZERO = '๐'.charCodeAt(0);
const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Converts Thai digits and the typographic minus to ASCII, and trims spaces. */
export function normalizeDigits(text) {
  return text
    .replace(/[๐-๙]/g, (digit) => String(digit.charCodeAt(0) - THAI_ZERO))
    .replace('−', '-')
    .trim();
}

/** Parses typed text. Returns `{ value }`, or `{ error }` with the key required, ambiguousComma or notANumber. */
export function parseNumber(text) {
  const normalized = normalizeDigits(text);
  if (normalized === '') return { error: 'required' };
  if (PLAIN_NUMBER.test(normalized) || GROUPED_NUMBER.test(normalized)) {
    const value = Number(normalized.replaceAll(',', ''));
    if (Number.isFinite(value)) return { value };
  }
  return { error: /^[+-]?[\d.,]*,[\d.,]*$/.test(normalized) ? 'ambiguousComma' : 'notANumber' };
}

/** Returns the stored form of typed text: its number, or `{ invalidText }` so that what was typed survives a restart. */
export function toDraftNumber(text) {
  return parseNumber(text).value ?? { invalidText: text };
}

export function isEmptyDraft(draft) {
  return draft?.invalidText?.trim() === '';
}

export function formatDraftNumber(draft) {
  return draft?.invalidText ?? String(draft ?? '');
}
