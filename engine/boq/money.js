// Quantities, rates and amounts are numbers with at most two decimals. All arithmetic on them is decimal.
import Big from 'big.js';

/** Rounds a number or Big half up to two decimals. */
export function roundToHundredths(value) {
  return Big(value).round(2, Big.roundHalfUp).toNumber();
}

export function multiplyAmount(first, second) {
  return roundToHundredths(Big(first).times(second));
}

export function getPercentage(amount, percent) {
  return roundToHundredths(Big(amount).times(percent).div(100));
}

export function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total.plus(amount), Big(0)).toNumber();
}
