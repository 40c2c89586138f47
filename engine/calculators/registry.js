import { cellularCalculator } from './cellular/index.js';
import { foundationCalculator } from './foundation/index.js';
import { pebCalculator } from './peb/index.js';
import { simpleCalculator } from './simple/index.js';
import { trussCalculator } from './truss/index.js';

// docs/engine.md describes what a calculator supplies.
const CALCULATORS = {
  truss: trussCalculator,
  peb: pebCalculator,
  cellular: cellularCalculator,
  simple: simpleCalculator,
  foundation: foundationCalculator,
};

export const CALCULATOR_TOOLS = Object.keys(CALCULATORS);

export function getCalculator(tool) {
  if (!CALCULATOR_TOOLS.includes(tool)) {
    throw new RangeError(`tool must be one of ${CALCULATOR_TOOLS.join(', ')}; received ${tool}.`);
  }
  return CALCULATORS[tool];
}
