import { getFrameProperties } from '../../analysis/frameModel.js';
import { solveFrame } from '../../analysis/frameSolver.js';
import { bindCombinations, bindServiceCombinations } from '../../analysis/superposition.js';
import { createStrengthCombinations, HALF_SPAN_LIVE_CASES, isLivePattern } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { getSection } from '../../sections/library.js';
import { createTrussLoadCases } from './loadCases.js';

/** The chords are continuous and the web members are pin-ended. Units are kN and m. */
function createFrameModel(inputs, { nodes, members, supportNodes }) {
  return {
    nodes,
    members: members.map(({ id, groupId, startNode, endNode, isChord }) => {
      const section = getSection(inputs.sections[groupId]);
      return {
        id,
        startNode,
        endNode,
        ...getFrameProperties(section),
        startRelease: !isChord,
        endRelease: !isChord,
      };
    }),
    supports: [
      { node: supportNodes[0], fixedX: true, fixedY: true },
      { node: supportNodes[1], fixedY: true },
    ],
  };
}

/** Solves every load case of a truss, and binds the strength and service combinations to the solutions. */
export function analyzeTruss(inputs, geometry, selectedWindCaseIds) {
  const { loadCases, wind } = createTrussLoadCases(inputs, geometry, selectedWindCaseIds);
  const frame = solveFrame(createFrameModel(inputs, geometry), loadCases);
  const windCaseIds = wind.cases.map((windCase) => windCase.id);
  const strength = createStrengthCombinations(inputs.combinationSet, windCaseIds, HALF_SPAN_LIVE_CASES);
  const service = createServiceCombinations(wind);
  return {
    frame,
    loadCases,
    strengthCombinations: bindCombinations(strength, loadCases, frame.solutions),
    serviceCombinations: bindServiceCombinations(service, loadCases, frame.solutions),
  };
}

/** Returns the unfactored reactions of one truss. Live load on half of the span gives smaller ones. */
export function listTrussReactions({ frame, loadCases }, { nodes, supportNodes }) {
  return loadCases.flatMap(({ id, rightReactionX = 0 }, caseIndex) => {
    if (isLivePattern(id)) return [];
    return frame.solutions[caseIndex].reactions.map((reaction, supportIndex) => ({
      supportId: supportIndex === 0 ? 'A' : 'B',
      x: nodes[supportNodes[supportIndex]].x,
      z: 0,
      loadCase: id,
      forceX: supportIndex === 0 ? reaction.forceX : rightReactionX,
      forceY: reaction.forceY,
      forceZ: 0,
      momentX: 0,
      momentZ: 0,
    }));
  });
}
