import { listSectionIds } from '@saoek/engine/sections/library.js';
import fc from 'fast-check';

/** Generates multiples of 0.01 from `minimum` to `maximum`, evenly spread. */
export function generateDecimal(minimum, maximum) {
  return fc.integer({ min: Math.round(minimum * 100), max: Math.round(maximum * 100) }).map((value) => value / 100);
}

export function generateSectionId(families) {
  return fc.constantFrom(...families).chain((family) => fc.constantFrom(...listSectionIds([family])));
}
