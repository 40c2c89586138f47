// The plane frames below the rafters, in kN and m. Beams are pin-ended, and columns are cantilevers from their bases.
// Each frame takes the reactions of those above it, load case by load case.
import { createUniformLoad, getFrameProperties, NODE_TOLERANCE } from '../../analysis/frameModel.js';
import { MM_PER_M, toWeight } from '../../utils/numbers.js';
import { solvePlane } from '../analyzedMember.js';
import { MEMBER_IDS } from './geometry.js';

const DRAG_SIGNS = {
  x: { left: 1, right: -1, front: 0, back: 0 },
  z: { left: 0, right: 0, front: 1, back: -1 },
};

/** Node i is at `positions[i]`, and beam i starts there. */
function createBeams(positions, section, axis, getId) {
  return positions.slice(1).map((_, index) => ({
    id: getId(index),
    startNode: index,
    endNode: index + 1,
    startRelease: true,
    endRelease: true,
    ...getFrameProperties(section, axis),
  }));
}

/** Adds fixed-base posts below the nodes of `beams`. With n beams, post i is member n + i. */
function createPostFrame(positions, heights, beams, section, axis, getId) {
  const count = positions.length;
  const posts = positions.map((_, index) => ({
    id: getId(index),
    startNode: count + index,
    endNode: index,
    ...getFrameProperties(section, axis),
  }));
  return {
    nodes: [...positions.map((x, index) => ({ x, y: heights[index] })), ...positions.map((x) => ({ x, y: 0 }))],
    members: [...beams, ...posts],
    supports: posts.map(({ startNode }) => ({ node: startNode, fixedX: true, fixedY: true, fixedRotation: true })),
  };
}

/** Applies `force` along the frame's Y axis at `position` on the beams of `createBeams`. */
function addBeamLoad(loadCase, positions, position, force) {
  if (force === 0) return;
  const node = positions.findIndex((candidate) => candidate > position - NODE_TOLERANCE);
  if (positions[node] - position < NODE_TOLERANCE) {
    loadCase.nodalLoads.push({ node, forceY: force });
    return;
  }
  const positionFraction = (position - positions[node - 1]) / (positions[node] - positions[node - 1]);
  loadCase.memberLoads.push({ member: node - 1, type: 'point', direction: 'globalY', force, positionFraction });
}

function addUniformLoads(loadCase, firstMember, memberCount, direction, intensity) {
  if (intensity === 0) return;
  for (let member = firstMember; member < firstMember + memberCount; member += 1) {
    loadCase.memberLoads.push(createUniformLoad(member, direction, intensity));
  }
}

/** Solves `model` for every load case. `addLoads(loadCase, caseIndex, windCase)` fills one in. */
function solveCases({ caseIds, windCasesById, combinations }, model, addLoads) {
  const loadCases = caseIds.map((id, caseIndex) => {
    const loadCase = { id, nodalLoads: [], memberLoads: [] };
    addLoads(loadCase, caseIndex, windCasesById.get(id));
    return loadCase;
  });
  return solvePlane(model, loadCases, combinations);
}

/**
 * Returns the drag in kN/m on a column and on the roof edge of an open frame, for wind along `axis` (x or z). The edge
 * also takes the friction on the roof behind it.
 */
function getDrag({ geometry, wind, sections: { columns, eavesBeams, rafters, purlins } }, windCase, axis) {
  const sign = DRAG_SIGNS[axis][windCase.source];
  const edgeDepth = (eavesBeams.depth + rafters.depth + purlins.depth) / MM_PER_M;
  const edgeLength = axis === 'x' ? geometry.length : geometry.width;
  return {
    column: (sign * wind.dragPressure * Math.max(columns.depth, columns.width)) / MM_PER_M,
    roofEdge: sign * (wind.dragPressure * edgeDepth + (wind.frictionPressure * geometry.roofArea) / edgeLength),
  };
}

/** Returns the rafter loads on the beam along grid line `xIndex`. An interior beam under a gable roof has none. */
function listRafterLoads({ geometry, getBeamLoads }, xIndex, caseIndex) {
  const node = geometry.rafterLine.nodes.findIndex((candidate) => candidate.xIndex === xIndex);
  return node < 0 ? [] : getBeamLoads(node, caseIndex);
}

/** The ridge beam on its king posts, in the Z-Y plane. */
function analyzeRidge(context) {
  const { geometry, sections, getBeamLoads } = context;
  const { gridZs, rise, rafterLine } = geometry;
  const beams = createBeams(gridZs, sections.ridgeBeam, 'x', MEMBER_IDS.ridgeBeam);
  const heights = gridZs.map(() => rise);
  const model = createPostFrame(gridZs, heights, beams, sections.kingPosts, 'y', MEMBER_IDS.kingPosts);
  const ridgeNode = rafterLine.nodes.findIndex((node) => node.isRidge);
  return solveCases(context, model, (loadCase, caseIndex) => {
    for (const { z, forceY } of getBeamLoads(ridgeNode, caseIndex)) addBeamLoad(loadCase, gridZs, z, forceY);
    if (loadCase.id !== 'dead') return;
    addUniformLoads(loadCase, 0, beams.length, 'globalY', -toWeight(sections.ridgeBeam.mass));
    addUniformLoads(loadCase, beams.length, gridZs.length, 'globalY', -toWeight(sections.kingPosts.mass));
  });
}

/** The beams of grid line `xIndex` bending sideways. The frame's X and Y axes are the global Z and X. */
function analyzeLateralBeams(context, xIndex) {
  const { gridXs, gridZs } = context.geometry;
  const getId = (zIndex) => MEMBER_IDS.eavesBeams(xIndex, zIndex);
  const model = {
    nodes: gridZs.map((x) => ({ x, y: 0 })),
    members: createBeams(gridZs, context.sections.eavesBeams, 'y', getId),
    supports: gridZs.map((_, node) => ({ node, fixedX: node === 0, fixedY: true })),
  };
  const isEdge = xIndex === 0 || xIndex === gridXs.length - 1;
  return solveCases(context, model, (loadCase, caseIndex, windCase) => {
    if (!windCase) return;
    for (const { z, forceX } of listRafterLoads(context, xIndex, caseIndex)) addBeamLoad(loadCase, gridZs, z, forceX);
    if (isEdge)
      addUniformLoads(loadCase, 0, gridZs.length - 1, 'globalY', getDrag(context, windCase, 'x').roofEdge / 2);
  });
}

function addGableWind(context, loadCase, windCase, xIndex) {
  const { gridZs, columnHeights, gableWallStrips } = context.geometry;
  const { width, area } = gableWallStrips[xIndex];
  const beamCount = gridZs.length - 1;
  const drag = getDrag(context, windCase, 'z');
  addUniformLoads(loadCase, beamCount, gridZs.length, 'globalX', drag.column);
  const gables = [
    { zIndex: 0, pressure: windCase.frontWall - windCase.internal },
    { zIndex: beamCount, pressure: windCase.internal - windCase.backWall },
  ];
  for (const { zIndex, pressure } of gables) {
    addUniformLoads(loadCase, beamCount + zIndex, 1, 'globalX', pressure * width);
    // The roof delivers the load on the wall above the column to its top.
    const forceX = pressure * (area - width * columnHeights[xIndex]) + (drag.roofEdge * width) / 2;
    loadCase.nodalLoads.push({ node: zIndex, forceX });
  }
}

/** The beams and columns of grid line `xIndex`, in the Z-Y plane. The cross frames carry the columns' weight. */
function analyzeLengthFrame(context, xIndex) {
  const { geometry, sections } = context;
  const { gridZs, columnHeights } = geometry;
  const beams = createBeams(gridZs, sections.eavesBeams, 'x', (zIndex) => MEMBER_IDS.eavesBeams(xIndex, zIndex));
  const heights = gridZs.map(() => columnHeights[xIndex]);
  const getColumnId = (zIndex) => MEMBER_IDS.columns(xIndex, zIndex);
  const model = createPostFrame(gridZs, heights, beams, sections.columns, 'y', getColumnId);
  return solveCases(context, model, (loadCase, caseIndex, windCase) => {
    for (const { z, forceY } of listRafterLoads(context, xIndex, caseIndex)) addBeamLoad(loadCase, gridZs, z, forceY);
    if (loadCase.id === 'dead')
      addUniformLoads(loadCase, 0, beams.length, 'globalY', -toWeight(sections.eavesBeams.mass));
    if (windCase) addGableWind(context, loadCase, windCase, xIndex);
  });
}

function addSideWind(context, loadCase, windCase, zIndex) {
  const { gridXs, sideWallWidths } = context.geometry;
  const beamCount = gridXs.length - 1;
  const width = sideWallWidths[zIndex];
  addUniformLoads(loadCase, beamCount, gridXs.length, 'globalX', getDrag(context, windCase, 'x').column);
  addUniformLoads(loadCase, beamCount, 1, 'globalX', (windCase.leftWall - windCase.internal) * width);
  addUniformLoads(loadCase, 2 * beamCount, 1, 'globalX', (windCase.internal - windCase.rightWall) * width);
}

/** The columns of grid line `zIndex`, in the X-Y plane, linked by the tie beams or by a mono-pitch roof's rafter. */
function analyzeCrossFrame(context, { ridge, lateralBeams, lengthFrames }, zIndex) {
  const { geometry, sections } = context;
  const { gridXs, columnHeights, isGable, width } = geometry;
  const linkSection = isGable ? sections.tieBeams : sections.rafters;
  const beams = createBeams(gridXs, linkSection, 'x', (xIndex) => MEMBER_IDS.tieBeams(xIndex, zIndex));
  const getColumnId = (xIndex) => MEMBER_IDS.columns(xIndex, zIndex);
  const model = createPostFrame(gridXs, columnHeights, beams, sections.columns, 'x', getColumnId);
  return solveCases(context, model, (loadCase, caseIndex, windCase) => {
    const getLoad = (plane) => -plane.frame.solutions[caseIndex].reactions[zIndex].forceY;
    gridXs.forEach((_, node) => {
      loadCase.nodalLoads.push({ node, forceX: getLoad(lateralBeams[node]), forceY: getLoad(lengthFrames[node]) });
    });
    if (isGable) addBeamLoad(loadCase, gridXs, width / 2, getLoad(ridge));
    if (windCase) addSideWind(context, loadCase, windCase, zIndex);
    if (loadCase.id !== 'dead') return;
    addUniformLoads(loadCase, beams.length, gridXs.length, 'globalY', -toWeight(sections.columns.mass));
    if (isGable) addUniformLoads(loadCase, 0, beams.length, 'globalY', -toWeight(sections.tieBeams.mass));
  });
}

/** Returns the planes: `ridge` (or null), `lateralBeams` and `lengthFrames` by X index, `crossFrames` by Z index. */
export function analyzeFrames(basis, { caseIds, getBeamLoads }) {
  const { gridXs, gridZs, isGable } = basis.geometry;
  const windCasesById = new Map(basis.wind.cases.map((windCase) => [windCase.id, windCase]));
  const context = { ...basis, caseIds, getBeamLoads, windCasesById };
  const upperPlanes = {
    ridge: isGable ? analyzeRidge(context) : null,
    lateralBeams: gridXs.map((_, xIndex) => analyzeLateralBeams(context, xIndex)),
    lengthFrames: gridXs.map((_, xIndex) => analyzeLengthFrame(context, xIndex)),
  };
  return { ...upperPlanes, crossFrames: gridZs.map((_, zIndex) => analyzeCrossFrame(context, upperPlanes, zIndex)) };
}

/** Returns the unfactored reaction of every column. */
export function listColumnReactions({ gridXs, gridZs }, { lengthFrames, crossFrames }, caseIds) {
  return caseIds.flatMap((loadCase, caseIndex) =>
    gridXs.flatMap((x, xIndex) =>
      gridZs.map((z, zIndex) => {
        const across = crossFrames[zIndex].frame.solutions[caseIndex].reactions[xIndex];
        const along = lengthFrames[xIndex].frame.solutions[caseIndex].reactions[zIndex];
        // A counterclockwise moment in the Z-Y plane is negative about X. Adding to 0 turns -0 into 0, as JSON does.
        return {
          supportId: MEMBER_IDS.columns(xIndex, zIndex),
          x,
          z,
          loadCase,
          forceX: 0 + across.forceX,
          forceY: 0 + across.forceY,
          forceZ: 0 + along.forceX,
          momentX: 0 - along.moment,
          momentZ: 0 + across.moment,
        };
      }),
    ),
  );
}
