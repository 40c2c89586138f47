import { createMemberEstimator } from '../../optimization/estimators.js';
import { describeSectionProblem } from '../../optimization/sectionVariables.js';
import { analyzeSimple } from './analysis.js';
import { SIMPLE_SECTION_FAMILIES } from './inputs.js';

export const simpleSizing = {
  families: SIMPLE_SECTION_FAMILIES,
  createEstimator: (inputs, windCaseIds) => createMemberEstimator(inputs, analyzeSimple(inputs, windCaseIds).members),
  describeProblem: (result, options) => describeSectionProblem(simpleSizing, result, options),
};
