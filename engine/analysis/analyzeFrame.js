import { toGlobalEndForces } from './element.js';
import { solveFrame } from './frameSolver.js';
import { findForceExtremes, getForcesAt } from './memberForces.js';
import { createSecondOrderSolver } from './secondOrder.js';
import { locateFraction, subdivideLoad, subdivideMembers } from './subdivision.js';

const ANALYSIS_TYPES = ['linear', 'second-order'];
const STATION_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

// Elements per member, where one element is not exact.
const SUBDIVISION_COUNT = 16;

function createIndexLookup(items, kind) {
  const indices = new Map(items.map((item, index) => [item.id, index]));
  return function getIndex(id) {
    if (!indices.has(id)) throw new RangeError(`The model has no ${kind} with id ${id}.`);
    return indices.get(id);
  };
}

function addSecondOrderReactions(supports, elements, firstOrderReactions, addedEndForces) {
  return supports.map(({ node, fixedX, fixedY, fixedRotation }, supportIndex) => {
    const reaction = { ...firstOrderReactions[supportIndex] };
    elements.forEach((element, index) => {
      if (element.startNode !== node && element.endNode !== node) return;
      const offset = element.startNode === node ? 0 : 3;
      const forces = toGlobalEndForces(element, addedEndForces[index]);
      if (fixedX) reaction.forceX += forces[offset];
      if (fixedY) reaction.forceY += forces[offset + 1];
      if (fixedRotation) reaction.moment += forces[offset + 2];
    });
    return reaction;
  });
}

function solveSecondOrder(frame, supports) {
  const solution = createSecondOrderSolver(frame)({ solutions: frame.solutions, factors: [1] });
  const [{ reactions }] = frame.solutions;
  return {
    ...solution,
    reactions: addSecondOrderReactions(supports, frame.elements, reactions, solution.addedEndForces),
  };
}

/** Reports one member's forces. The shear refers to the undeformed axes, also in a second-order solution. */
function describeMember({ elements, breakpoints, solutions }, { memberForces, addedEndForces }, elementIndices) {
  const stations = STATION_FRACTIONS.map((memberFraction) => {
    const { element, fraction } = locateFraction(elementIndices, memberFraction);
    const getForces = (forces) =>
      getForcesAt(breakpoints[element], forces[element], fraction * elements[element].length);
    const addedShear = addedEndForces ? addedEndForces[element][1] : 0;
    return { ...getForces(memberForces), shear: getForces(solutions[0].memberForces).shear + addedShear };
  });
  const extremes = elementIndices.map((element) => findForceExtremes(breakpoints[element], memberForces[element]));
  return {
    axialForce: stations.map((station) => station.axial),
    shearForce: stations.map((station) => station.shear),
    bendingMoment: stations.map((station) => station.moment),
    maximumMoment: Math.max(...extremes.map((extreme) => extreme.maximumMoment)),
    minimumMoment: Math.min(...extremes.map((extreme) => extreme.minimumMoment)),
  };
}

/** Analyses a model whose nodes and members are named by id, and reports member forces at the quarter points. */
export function analyzeFrame({ analysis = 'linear', nodes, members, supports, nodalLoads = [], memberLoads = [] }) {
  if (!ANALYSIS_TYPES.includes(analysis)) {
    throw new RangeError(`analysis must be one of ${ANALYSIS_TYPES.join(', ')}; received ${analysis}.`);
  }
  const getNodeIndex = createIndexLookup(nodes, 'node');
  const getMemberIndex = createIndexLookup(members, 'member');
  const undividedModel = {
    nodes,
    members: members.map((member) => ({
      ...member,
      startNode: getNodeIndex(member.startNodeId),
      endNode: getNodeIndex(member.endNodeId),
    })),
    supports: supports.map((support) => ({ ...support, node: getNodeIndex(support.nodeId) })),
  };
  const elementCounts = members.map((member) =>
    analysis === 'linear' && !member.taperedSection ? 1 : SUBDIVISION_COUNT,
  );
  // Round-off in a finely divided model can hide the zero pivot of a mechanism, so the undivided model is tested too.
  if (elementCounts.includes(SUBDIVISION_COUNT)) solveFrame(undividedModel, []);

  const { model, elementIndices } = subdivideMembers(undividedModel, elementCounts);
  const frame = solveFrame(model, [
    {
      nodalLoads: nodalLoads.map((load) => ({ ...load, node: getNodeIndex(load.nodeId) })),
      memberLoads: memberLoads.flatMap((load) => subdivideLoad(load, elementIndices[getMemberIndex(load.memberId)])),
    },
  ]);
  const solution = analysis === 'linear' ? frame.solutions[0] : solveSecondOrder(frame, model.supports);
  const { displacements, reactions } = solution;

  return {
    reactions: supports.map(({ nodeId }, index) => ({ nodeId, ...reactions[index] })),
    displacements: nodes.map(({ id }, index) => ({
      nodeId: id,
      displacementX: displacements[3 * index],
      displacementY: displacements[3 * index + 1],
      rotation: frame.hasRotation[index] ? displacements[3 * index + 2] : null,
    })),
    members: members.map(({ id }, index) => ({
      memberId: id,
      ...describeMember(frame, solution, elementIndices[index]),
    })),
  };
}
