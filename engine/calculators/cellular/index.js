import { calculateCellularBeam } from './calculate.js';
import { explainCellularBeam } from './explain.js';
import { cellularSchema, defaultCellularInputs } from './inputs.js';
import { drawCellularPreview } from './preview.js';
import { drawCellularRatios } from './ratioElevation.js';
import { cellularSizing } from './sizing.js';

export const cellularCalculator = {
  schema: cellularSchema,
  defaultInputs: defaultCellularInputs,
  calculate: calculateCellularBeam,
  explain: explainCellularBeam,
  drawPreview: drawCellularPreview,
  drawRatios: drawCellularRatios,
  sizing: cellularSizing,
};
