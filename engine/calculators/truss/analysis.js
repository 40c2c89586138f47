import { solveFrame } from '../../analysis/frameSolver.js';
import { bindCombinations } from '../../analysis/superposition.js';
import { createStrengthCombinations } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { STEEL_ELASTIC_MODULUS } from '../../sections/grades.js';
import { getSection } from '../../sections/library.js';
import { createTrussLoadCases } from './loadCases.js';

const LIVE_CASES = ['live', 'liveLeft', 'liveRight'];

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
        elasticModulus: STEEL_ELASTIC_MODULUS * 1e3,
        area: section.A / 1e6,
        momentOfInertia: section.Ix / 1e12,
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
  const bind = (combinations) => bindCombinations(combinations, loadCases, frame.solutions);
  const windCaseIds = wind.cases.map((windCase) => windCase.id);
  const service = createServiceCombinations(wind);
  return {
    frame,
    loadCases,
    strengthCombinations: bind(createStrengthCombinations(inputs.combinationSet, windCaseIds, LIVE_CASES)),
    serviceCombinations: { live: bind(service.live), total: bind(service.total), wind: bind(service.wind) },
  };
}

/** Returns the unfactored reactions of one truss. The half-span live cases only serve the member checks. */
export function listTrussReactions({ frame, loadCases }, { nodes, supportNodes }) {
  return loadCases.flatMap(({ id, rightReactionX = 0 }, caseIndex) => {
    if (id === 'liveLeft' || id === 'liveRight') return [];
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
