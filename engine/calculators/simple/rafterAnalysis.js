import { createUniformLoad, getFrameProperties } from '../../analysis/frameModel.js';
import { getCladdingPressures } from '../../loads/claddingWind.js';
import { createStrengthCombinations } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { toWeight } from '../../utils/numbers.js';
import { solvePlane } from '../analyzedMember.js';
import { createRoofLoader } from '../purlins/purlinLoads.js';

function getDesignWidth({ rafters }) {
  return Math.max(...rafters.map((rafter) => rafter.width));
}

/** Returns the cladding pressures of `getCladdingPressures` on the area that the longest rafter span carries. */
export function getRafterPressures({ openings, overhang }, geometry, site, steps) {
  const { building, rafterLine, endOverhang } = geometry;
  const L = Math.max(...rafterLine.members.map((member) => member.length));
  const a = getDesignWidth(geometry);
  steps?.add('tributaryArea', 'A = L * a', { L, a }, L * a, 'm²', 'DPT C-5');
  const roof = { ...building, tributaryArea: L * a, openings, hasOverhang: overhang > 0 || endOverhang > 0 };
  return getCladdingPressures(roof, site.pressure, steps);
}

/**
 * Returns the wind cases of a rafter as a secondary member, in the form of loads/windCases.js. It lies in an edge
 * strip, and its overhangs in corner zones.
 */
function listLocalWindCases({ positive, edge, corner }) {
  const createCase = (id, spanPressure, overhangPressure) => ({
    id,
    leftRoof: spanPressure,
    rightRoof: spanPressure,
    roofBoundary: 0,
    internal: 0,
    leftWall: spanPressure - overhangPressure,
    rightWall: spanPressure - overhangPressure,
  });
  return [createCase('W(down)', positive, positive), createCase('W(up)', edge, corner)];
}

/** Returns the building's `combinations`, followed by those that hold one of `localCases`. */
function addLocalCombinations({ inputs, wind, combinations: { strength, service } }, localCases) {
  const caseIds = localCases.map((windCase) => windCase.id);
  const localStrength = createStrengthCombinations(inputs.combinationSet, caseIds).filter(({ terms }) =>
    terms.some((term) => caseIds.includes(term.loadCase)),
  );
  const localService = createServiceCombinations({ site: wind.site, cases: localCases }).wind;
  return {
    strength: [...strength, ...localStrength],
    service: { ...service, wind: [...service.wind, ...localService] },
  };
}

/**
 * Solves the most heavily loaded rafter. `getBeamLoads(node, caseIndex)` then gives `{ z, forceX, forceY }` for every
 * rafter on the beam below that node of the rafter line: the roof's share scales with the rafter's width.
 * The local wind cases load the rafter only.
 */
export function analyzeRafters(basis) {
  const { inputs, geometry, sections, wind, livePatterns } = basis;
  const { rafterLine, rafters, width: span } = geometry;
  const { nodes, members } = rafterLine;
  const designWidth = getDesignWidth(geometry);
  const loader = createRoofLoader(rafterLine, inputs.pitch, designWidth);
  const supportNodes = [...nodes.keys()].filter((node) => nodes[node].isRidge || nodes[node].xIndex !== undefined);
  const eavesNodes = supportNodes.filter((node) => !nodes[node].isRidge);

  const selfWeights = members.map((_, member) =>
    createUniformLoad(member, 'globalY', -toWeight(sections.rafters.mass)),
  );
  const deadCase = loader.createDeadCase(inputs.deadLoad, sections.purlins.mass);
  deadCase.memberLoads.push(...selfWeights);
  function createWindLoadCase(windCase) {
    const loadCase = loader.createWindCase(windCase, span);
    // The eaves beams share the horizontal load equally. All but the first slide, so their shares are applied as loads.
    const forceX = -loadCase.totalForceX / eavesNodes.length;
    loadCase.nodalLoads.push(...eavesNodes.slice(1).map((node) => ({ node, forceX })));
    return loadCase;
  }
  const loadCases = [
    deadCase,
    loader.createPlanLoadCase('superimposedDead', inputs.superimposedDeadLoad, [[0, span]]),
    ...livePatterns.map(({ id, intervals }) => loader.createPlanLoadCase(id, inputs.liveLoad, intervals)),
    ...wind.cases.map(createWindLoadCase),
  ];
  const model = {
    nodes,
    members: members.map((member) => ({ ...member, ...getFrameProperties(sections.rafters) })),
    supports: supportNodes.map((node, index) => ({ node, fixedX: index === 0, fixedY: true })),
  };
  const selfWeightCase = { id: 'rafterWeight', nodalLoads: [], memberLoads: selfWeights };
  const localCases = listLocalWindCases(getRafterPressures(inputs, geometry, wind.site));
  const plane = solvePlane(
    model,
    [...loadCases, ...localCases.map(createWindLoadCase), selfWeightCase],
    addLocalCombinations(basis, localCases),
  );
  const { solutions } = plane.frame;

  function getBeamLoads(node, caseIndex) {
    const supportIndex = supportNodes.indexOf(node);
    const { id, totalForceX = 0 } = loadCases[caseIndex];
    const selfWeight = id === 'dead' ? solutions.at(-1).reactions[supportIndex].forceY : 0;
    const roofReaction = solutions[caseIndex].reactions[supportIndex].forceY - selfWeight;
    const forceX = nodes[node].isRidge ? 0 : totalForceX / eavesNodes.length;
    return rafters.map(({ z, width }) => ({
      z,
      forceX: (forceX * width) / designWidth,
      forceY: -selfWeight - (roofReaction * width) / designWidth,
    }));
  }

  return { plane, caseIds: loadCases.map((loadCase) => loadCase.id), getBeamLoads };
}
