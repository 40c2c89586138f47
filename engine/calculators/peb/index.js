import { calculatePeb } from './calculate.js';
import { drawPebPreview, drawPebRatios } from './drawings.js';
import { explainPeb } from './explain.js';
import { defaultPebInputs, pebSchema } from './inputs.js';
import { pebSizing } from './sizing.js';

export const pebCalculator = {
  schema: pebSchema,
  defaultInputs: defaultPebInputs,
  calculate: calculatePeb,
  explain: explainPeb,
  drawPreview: drawPebPreview,
  drawRatios: drawPebRatios,
  sizing: pebSizing,
};
