import { solveFrame } from './frameSolver.js';
import { findForceExtremes, getForcesAt } from './memberForces.js';

const STATION_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function createIndexLookup(items, kind) {
  const indices = new Map(items.map((item, index) => [item.id, index]));
  return function getIndex(id) {
    if (!indices.has(id)) throw new RangeError(`The model has no ${kind} with id ${id}.`);
    return indices.get(id);
  };
}

/** Analyses a model whose nodes and members are named by id, and reports member forces at the quarter points. */
export function analyzeFrame({ analysis = 'linear', nodes, members, supports, nodalLoads = [], memberLoads = [] }) {
  if (analysis !== 'linear') throw new RangeError(`analysis must be linear; received ${analysis}.`);
  const getNodeIndex = createIndexLookup(nodes, 'node');
  const getMemberIndex = createIndexLookup(members, 'member');
  const model = {
    nodes,
    members: members.map((member) => ({
      ...member,
      startNode: getNodeIndex(member.startNodeId),
      endNode: getNodeIndex(member.endNodeId),
    })),
    supports: supports.map((support) => ({ ...support, node: getNodeIndex(support.nodeId) })),
  };
  const loadCase = {
    nodalLoads: nodalLoads.map((load) => ({ ...load, node: getNodeIndex(load.nodeId) })),
    memberLoads: memberLoads.map((load) => ({ ...load, member: getMemberIndex(load.memberId) })),
  };
  const { elements, breakpoints, hasRotation, solutions } = solveFrame(model, [loadCase]);
  const [{ displacements, reactions, memberForces }] = solutions;

  return {
    reactions: supports.map(({ nodeId }, index) => ({ nodeId, ...reactions[index] })),
    displacements: nodes.map(({ id }, index) => ({
      nodeId: id,
      displacementX: displacements[3 * index],
      displacementY: displacements[3 * index + 1],
      rotation: hasRotation[index] ? displacements[3 * index + 2] : null,
    })),
    members: members.map(({ id }, index) => {
      const stations = STATION_FRACTIONS.map((fraction) =>
        getForcesAt(breakpoints[index], memberForces[index], fraction * elements[index].length),
      );
      const { maximumMoment, minimumMoment } = findForceExtremes(breakpoints[index], memberForces[index]);
      return {
        memberId: id,
        axialForce: stations.map((station) => station.axial),
        shearForce: stations.map((station) => station.shear),
        bendingMoment: stations.map((station) => station.moment),
        maximumMoment,
        minimumMoment,
      };
    }),
  };
}
