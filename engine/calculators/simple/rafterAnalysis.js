import { toWeight } from '../../utils/numbers.js';
import { getFrameProperties, solvePlane } from '../analyzedMember.js';
import { createRoofLoader, createUniformLoad } from '../purlins/purlinLoads.js';

/**
 * Solves the most heavily loaded rafter. `getBeamLoads(node, caseIndex)` then gives `{ z, forceX, forceY }` for every
 * rafter on the beam below that node of the rafter line: the roof's share scales with the rafter's width.
 */
export function analyzeRafters({ inputs, geometry, sections, wind, combinations }) {
  const { rafterLine, rafters, width: span } = geometry;
  const { nodes, members } = rafterLine;
  const designWidth = Math.max(...rafters.map((rafter) => rafter.width));
  const loader = createRoofLoader(rafterLine, inputs.pitch, designWidth);
  const supportNodes = [...nodes.keys()].filter((node) => nodes[node].isRidge || nodes[node].xIndex !== undefined);
  const eavesNodes = supportNodes.filter((node) => !nodes[node].isRidge);

  const selfWeights = members.map((_, member) =>
    createUniformLoad(member, 'globalY', -toWeight(sections.rafters.mass)),
  );
  const deadCase = loader.createDeadCase(inputs.deadLoad, sections.purlins.mass);
  deadCase.memberLoads.push(...selfWeights);
  const windCases = wind.cases.map((windCase) => {
    const loadCase = loader.createWindCase(windCase, span);
    // The eaves beams share the horizontal load equally. All but the first slide, so their shares are applied as loads.
    const forceX = -loadCase.totalForceX / eavesNodes.length;
    loadCase.nodalLoads.push(...eavesNodes.slice(1).map((node) => ({ node, forceX })));
    return loadCase;
  });
  const loadCases = [
    deadCase,
    loader.createPlanLoadCase('superimposedDead', inputs.superimposedDeadLoad, 0, span),
    ...loader.listLiveCases(inputs.liveLoad, span),
    ...windCases,
  ];
  const model = {
    nodes,
    members: members.map((member) => ({ ...member, ...getFrameProperties(sections.rafters) })),
    supports: supportNodes.map((node, index) => ({ node, fixedX: index === 0, fixedY: true })),
  };
  const selfWeightCase = { id: 'rafterWeight', nodalLoads: [], memberLoads: selfWeights };
  const plane = solvePlane(model, [...loadCases, selfWeightCase], combinations);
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
