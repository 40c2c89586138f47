import { calculateSimple } from './calculate.js';
import { drawSimplePreview, drawSimpleRatios } from './drawings.js';
import { explainSimple } from './explain.js';
import { simpleSchema } from './inputs.js';
import { createTemplateInputs, getTemplateAnswers } from './templates.js';
import { simpleSizing } from './sizing.js';

export const simpleCalculator = {
  schema: simpleSchema,
  defaultInputs: createTemplateInputs(getTemplateAnswers('carport')),
  calculate: calculateSimple,
  explain: explainSimple,
  drawPreview: drawSimplePreview,
  drawRatios: drawSimpleRatios,
  sizing: simpleSizing,
};
