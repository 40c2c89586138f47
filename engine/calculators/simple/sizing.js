import { describeSectionProblem, findLargestRatio } from '../../optimization/sectionVariables.js';
import { selectSection } from '../../sections/selection.js';
import { checkAnalyzedMember } from '../analyzedMember.js';
import { PURLIN_SECTION_FAMILIES } from '../purlins/inputs.js';
import { analyzeSimple } from './analysis.js';
import { SIMPLE_SECTION_FAMILIES } from './inputs.js';

function createEstimator(inputs, windCaseIds) {
  const { members } = analyzeSimple(inputs, windCaseIds);
  return (groupId, sectionId, limit) => {
    const trial = selectSection(inputs, sectionId);
    return findLargestRatio(
      members.filter(({ member }) => member.groupId === groupId),
      (analyzed) => checkAnalyzedMember(analyzed, trial),
      limit,
    );
  };
}

function getFamilies(groupId) {
  return groupId === 'purlins' ? PURLIN_SECTION_FAMILIES : SIMPLE_SECTION_FAMILIES;
}

export const simpleSizing = {
  families: SIMPLE_SECTION_FAMILIES,
  createEstimator,
  describeProblem: (result, options) => describeSectionProblem({ getFamilies, createEstimator }, result, options),
};
