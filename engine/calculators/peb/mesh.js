// The finite element model of the whole frame, in kN and m. The outer members are traced from the left base over the
// ridge to the right base, so local y always points out of the building.
import { sliceSegments, sortDistinctPositions } from '../../standards/aisc-dg25/segments.js';
import { countIntervals, createRange, interpolate, MM_PER_M } from '../../utils/numbers.js';
import { getMemberPoint } from './geometry.js';

// P-δ needs at least this many elements in a member, and a taper needs one for each such factor in its depth.
const MINIMUM_ELEMENT_COUNT = 4;
const DEPTH_RATIO_PER_ELEMENT = 1.3;

function divideSegment({ start, end, taperedSection }, memberLength) {
  const depthChange = Math.abs(Math.log(taperedSection.end.webHeight / taperedSection.start.webHeight));
  const count = Math.max(
    countIntervals(end - start, memberLength / MINIMUM_ELEMENT_COUNT),
    countIntervals(depthChange, Math.log(DEPTH_RATIO_PER_ELEMENT)),
  );
  return createRange(count).map((index) => interpolate(start, end, (index + 1) / count));
}

/** Returns the elements of a column or rafter as short segments. */
function divideMember({ segments, supports, length }) {
  const bounds = sortDistinctPositions([0, ...supports, length]);
  const pieces = bounds.slice(1).flatMap((end, index) => sliceSegments(segments, bounds[index], end));
  const ends = pieces.flatMap((piece) => divideSegment(piece, length));
  return ends.flatMap((end, index) => sliceSegments(segments, ends[index - 1] ?? 0, end));
}

function toMetres(plates) {
  return {
    webHeight: plates.webHeight / MM_PER_M,
    webThickness: plates.webThickness / MM_PER_M,
    flangeWidth: plates.flangeWidth / MM_PER_M,
    flangeThickness: plates.flangeThickness / MM_PER_M,
  };
}

function createModelMember({ id, material, taperedSection: { start, end } }, kind, isMirrored, nodes) {
  const [startPlates, endPlates] = (isMirrored ? [end, start] : [start, end]).map(toMetres);
  const taperedSection = { start: startPlates, end: endPlates };
  return { id, kind, isMirrored, ...nodes, elasticModulus: material.E * 1e3, taperedSection };
}

/** Adds the interior columns to `model` from left to right. Each is one element, pinned at both ends. */
function addInteriorColumns(model, { interiorColumns, building }, findRafterNode, lastOuterNode) {
  const placements = [
    ...interiorColumns.map((column) => ({ column, isMirrored: false })),
    ...interiorColumns.flatMap((column) => (column.isAtRidge ? [] : [{ column, isMirrored: true }])).reverse(),
  ];
  for (const { column, isMirrored } of placements) {
    const leftNode = findRafterNode(column.rafterPosition);
    const startNode = model.nodes.push({ x: isMirrored ? building.span - column.origin.x : column.origin.x, y: 0 }) - 1;
    const endNode = isMirrored ? lastOuterNode - leftNode : leftNode;
    const ends = { startNode, endNode, startRelease: true, endRelease: true };
    model.members.push(createModelMember(column.segments[0], 'interiorColumn', isMirrored, ends));
    model.supports.splice(-1, 0, { node: startNode, fixedX: true, fixedY: true });
  }
}

/**
 * Returns the `model` for `solveFrame`, with supports from left to right, and the two `kneeNodes`. Each model member
 * has the `id` of its segment, its `kind` (column, rafter or interiorColumn) and `isMirrored` for the right half.
 */
export function createPebMesh(inputs, geometry) {
  const { column, rafter } = geometry;
  const leftElements = [
    ...divideMember(column).map((piece) => ({ piece, kind: 'column', point: getMemberPoint(column, piece.end) })),
    ...divideMember(rafter).map((piece) => ({ piece, kind: 'rafter', point: getMemberPoint(rafter, piece.end) })),
  ];
  const leftNodes = [column.origin, ...leftElements.map(({ point }) => point)];
  const rightNodes = leftNodes.slice(0, -1).map(({ x, y }) => ({ x: inputs.span - x, y }));
  const lastOuterNode = 2 * leftElements.length;
  const base = { fixedX: true, fixedY: true, fixedRotation: inputs.baseType === 'fixed' };
  const model = {
    nodes: [...leftNodes, ...rightNodes.reverse()],
    members: [...leftElements, ...[...leftElements].reverse()].map(({ piece, kind }, index) =>
      createModelMember(piece, kind, index >= leftElements.length, { startNode: index, endNode: index + 1 }),
    ),
    supports: [0, lastOuterNode].map((node) => ({ node, ...base })),
  };
  const findRafterNode = (position) =>
    1 + leftElements.findIndex(({ piece, kind }) => kind === 'rafter' && Math.abs(piece.end - position) < 1e-4);
  addInteriorColumns(model, geometry, findRafterNode, lastOuterNode);
  const kneeNode = leftElements.findIndex(({ kind }) => kind === 'rafter');
  return { model, kneeNodes: [kneeNode, lastOuterNode - kneeNode] };
}

/** Returns the indices of the elements of one segment, in the order of the trace. */
export function listSegmentElements({ model }, segmentId, isMirrored) {
  return model.members.flatMap((member, index) =>
    member.id === segmentId && member.isMirrored === isMirrored ? [index] : [],
  );
}
