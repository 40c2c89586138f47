const THAI_CHARACTER = /[\u0E00-\u0E7F]/;

export function containsThai(text) {
  return THAI_CHARACTER.test(text);
}
