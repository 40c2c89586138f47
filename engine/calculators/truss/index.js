import { calculateTruss } from './calculate.js';
import { drawTrussPreview, drawTrussRatios } from './drawings.js';
import { explainTruss } from './explain.js';
import { defaultTrussInputs, trussSchema } from './inputs.js';
import { trussSizing } from './sizing.js';

export const trussCalculator = {
  schema: trussSchema,
  defaultInputs: defaultTrussInputs,
  calculate: calculateTruss,
  explain: explainTruss,
  drawPreview: drawTrussPreview,
  drawRatios: drawTrussRatios,
  sizing: trussSizing,
};
