import { MM_PER_M } from '../../utils/numbers.js';
import { getMemberPoint } from './geometry.js';
import { createPebMesh, listSegmentElements } from './mesh.js';

function getHalfDepth({ webHeight, flangeThickness }) {
  return (webHeight / 2 + flangeThickness) / MM_PER_M;
}

/** Returns the offset from a member's axis to its outer face, where the member is cut square. */
function getSquareOffset({ direction }, plates) {
  const halfDepth = getHalfDepth(plates);
  return { x: -halfDepth * direction.y, y: halfDepth * direction.x };
}

/** Returns a function that gives the offset to the outer face at a segment's end. The knee and ridge are mitred. */
function createOffsetLookup({ column, rafter }) {
  const { x: cos, y: sin } = rafter.direction;
  const columnTop = column.segments.at(-1).taperedSection.end;
  const rafterStart = rafter.segments[0].taperedSection.start;
  const knee = { x: -getHalfDepth(columnTop), y: (getHalfDepth(rafterStart) - getHalfDepth(columnTop) * sin) / cos };
  return function getOffset(member, plates) {
    if (plates === columnTop || plates === rafterStart) return knee;
    if (plates === rafter.segments.at(-1).taperedSection.end) return { x: 0, y: getHalfDepth(plates) / cos };
    return getSquareOffset(member, plates);
  };
}

/** Returns a segment's corners: outer face at its start and end, then inner face at its end and start. */
function traceSegment(member, { start, end, taperedSection }, getOffset) {
  return [
    [start, taperedSection.start, 1],
    [end, taperedSection.end, 1],
    [end, taperedSection.end, -1],
    [start, taperedSection.start, -1],
  ].map(([position, plates, side]) => {
    const point = getMemberPoint(member, position);
    const offset = getOffset(member, plates);
    return { x: point.x + side * offset.x, y: point.y + side * offset.y };
  });
}

/**
 * Returns the outline that the frame diagrams draw, with a member for each segment of each half. A segment and its
 * mirror image share an id, and the left one is listed first.
 */
export function createPebOutline(inputs, geometry, mesh = createPebMesh(inputs, geometry)) {
  const { nodes, members, supports } = mesh.model;
  const getOffset = createOffsetLookup(geometry);
  const listHalf = (isMirrored) =>
    geometry.members
      .filter((member) => !(isMirrored && member.isAtRidge))
      .flatMap((member) =>
        member.segments.map((segment) => {
          const elementIndices = listSegmentElements(mesh, segment.id, isMirrored);
          const corners = traceSegment(member, segment, getOffset);
          return {
            id: segment.id,
            startNode: members[elementIndices[0]].startNode,
            endNode: members[elementIndices.at(-1)].endNode,
            isPrimary: true,
            isMirrored,
            elementIndices,
            shape: isMirrored ? corners.map(({ x, y }) => ({ x: inputs.span - x, y })) : corners,
          };
        }),
      );
  const halves = [...listHalf(false), ...listHalf(true)];
  const isInterior = ({ elementIndices }) => members[elementIndices[0]].kind === 'interiorColumn';
  return {
    nodes,
    members: [...halves.filter(isInterior), ...halves.filter((member) => !isInterior(member))],
    supports: supports.map(({ node, fixedRotation }) => ({ node, type: fixedRotation ? 'fixed' : 'pin' })),
  };
}
