export { analyzeFrame } from './analysis/analyzeFrame.js';
export { CALCULATOR_TOOLS, getCalculator } from './calculators/registry.js';
export { optimizeSections, searchSections } from './optimization/optimizeSections.js';
export { calculateProject, ENGINE_VERSION, explainResult, getDefaultInputs, validateInputs } from './project.js';
export { findClause, listClauses } from './standards/clauseRegistry.js';
