// Number formatting that is identical in Thai and English. It does not use Intl, which differs between phones.

/** Formats `value` with thousands separators, `decimalCount` decimals and a typographic minus sign. */
export function formatFixed(value, decimalCount) {
  const digits = Math.abs(value).toFixed(decimalCount);
  const [integerPart, fractionPart] = digits.split('.');
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ',');
  const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
  return fractionPart ? `${sign}${groupedPart}.${fractionPart}` : `${sign}${groupedPart}`;
}

/** Formats `value` to `digitCount` significant digits, without trailing zeros and without rounding integer digits. */
export function formatNumber(value, digitCount = 3) {
  if (!Number.isFinite(value)) return Number.isNaN(value) ? '–' : '∞';
  if (Math.abs(value) < 1e-7) return '0';
  const decimalCount = Math.max(0, digitCount - 1 - Math.floor(Math.log10(Math.abs(value))));
  const text = formatFixed(value, decimalCount);
  return decimalCount > 0 ? text.replace(/\.?0+$/, '') : text;
}

/** Formats a utilisation ratio to two decimals. A ratio above 1 never prints as 1.00. */
export function formatRatio(ratio) {
  if (ratio >= 100) return '>99';
  return (ratio > 1 ? Math.max(ratio, 1.01) : ratio).toFixed(2);
}

const DISPLAY_UNITS = {
  N: { unit: 'kN', divisor: 1e3 },
  'N·mm': { unit: 'kN·m', divisor: 1e6 },
};

/** Formats `value` with its `unit`. Values in N and N·mm print in kN and kN·m. */
export function formatQuantity(value, unit = '') {
  const display = DISPLAY_UNITS[unit] ?? { unit, divisor: 1 };
  const separator = ['', '°'].includes(display.unit) ? '' : ' ';
  return `${formatNumber(value / display.divisor)}${separator}${display.unit}`;
}

/** Formats a whole-number difference with its sign. */
export function formatChange(change) {
  return `${Math.round(change) > 0 ? '+' : ''}${formatFixed(change, 0)}`;
}
