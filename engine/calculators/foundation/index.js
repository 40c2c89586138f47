import { calculateFoundation } from './calculate.js';
import { explainFoundation } from './explain.js';
import { defaultFoundationInputs, foundationSchema } from './inputs.js';
import { drawFoundationPreview, drawFoundationRatios } from './planDrawing.js';

export const foundationCalculator = {
  schema: foundationSchema,
  defaultInputs: defaultFoundationInputs,
  calculate: calculateFoundation,
  explain: explainFoundation,
  drawPreview: drawFoundationPreview,
  drawRatios: drawFoundationRatios,
};
