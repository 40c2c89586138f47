// Every member as a line in space: `{ id, groupId, start, end }`, with points `{ x, y, z }` in m. Members that share
// one check share its id.
import { getEdgeZoneWidth } from '../../loads/claddingWind.js';
import { listPurlinPositions } from '../purlins/purlinLoads.js';
import { MEMBER_IDS } from './geometry.js';

function createLine(groupId, id, [x1, y1, z1], [x2, y2, z2]) {
  return { id, groupId, start: { x: x1, y: y1, z: z1 }, end: { x: x2, y: y2, z: z2 } };
}

function listGridLines({ gridXs, gridZs, columnHeights, isGable }) {
  return gridXs.flatMap((x, xIndex) =>
    gridZs.flatMap((z, zIndex) => {
      const y = columnHeights[xIndex];
      const createMember = (groupId, end) => createLine(groupId, MEMBER_IDS[groupId](xIndex, zIndex), [x, y, z], end);
      return [
        createMember('columns', [x, 0, z]),
        ...(zIndex + 1 < gridZs.length ? [createMember('eavesBeams', [x, y, gridZs[zIndex + 1]])] : []),
        ...(isGable && xIndex + 1 < gridXs.length ? [createMember('tieBeams', [gridXs[xIndex + 1], y, z])] : []),
      ];
    }),
  );
}

function listRidgeLines({ gridZs, width, rise, building }) {
  const [x, y] = [width / 2, building.eaveHeight + rise];
  return gridZs.flatMap((z, zIndex) => [
    createLine('kingPosts', MEMBER_IDS.kingPosts(zIndex), [x, y, z], [x, building.eaveHeight, z]),
    ...gridZs
      .slice(zIndex + 1, zIndex + 2)
      .map((endZ) => createLine('ridgeBeam', MEMBER_IDS.ridgeBeam(zIndex), [x, y, z], [x, y, endZ])),
  ]);
}

function listRafterLines({ rafters, rafterLine: { nodes, members } }) {
  return rafters.flatMap(({ z }) =>
    members.map(({ id, startNode, endNode }) => {
      const [start, end] = [nodes[startNode], nodes[endNode]];
      return createLine('rafters', id, [start.x, start.y, z], [end.x, end.y, z]);
    }),
  );
}

function listPurlinLines({ rafterLine, building, width, length, endOverhang, isGable, getRoofHeight }) {
  const edgeWidth = getEdgeZoneWidth(building);
  const edges = [rafterLine.nodes[0].x, rafterLine.nodes.at(-1).x, ...(isGable ? [width / 2] : [])];
  return listPurlinPositions(rafterLine.purlinBays).flatMap((x) => {
    const y = getRoofHeight(x);
    const createPurlin = (id, startZ, endZ) => createLine('purlins', id, [x, y, startZ], [x, y, endZ]);
    const span = createPurlin(edges.some((edge) => Math.abs(x - edge) <= edgeWidth) ? 'P1' : 'P2', 0, length);
    if (endOverhang === 0) return [span];
    return [span, createPurlin('P3', -endOverhang, 0), createPurlin('P3', length, length + endOverhang)];
  });
}

export function listWireframeLines(geometry) {
  return [
    ...listGridLines(geometry),
    ...(geometry.isGable ? listRidgeLines(geometry) : []),
    ...listRafterLines(geometry),
    ...listPurlinLines(geometry),
  ];
}
