import { STEEL_DENSITY } from '../../sections/library.js';
import { getSectionAt } from '../../standards/aisc-dg25/segments.js';
import { formatNumber } from '../../utils/format.js';
import { MM_PER_M, sumBy } from '../../utils/numbers.js';
import { listSteelQuantities } from '../steelQuantities.js';

/** Lists the segments of one whole frame, each with its `length` in m and the `count` of it in the frame. */
function listFrameSegments({ members }) {
  return members.flatMap(({ segments, isAtRidge }) =>
    segments.map((segment) => ({ ...segment, length: segment.end - segment.start, count: isAtRidge ? 1 : 2 })),
  );
}

/** Returns the web and flange plates of a segment, each with its `size` text in mm and its `mass` in kg. */
export function listSegmentPlates({ start: startPosition, end: endPosition, taperedSection: { start, end } }) {
  const length = endPosition - startPosition;
  const depths = [...new Set([start.webHeight, end.webHeight])].map((depth) => formatNumber(depth, 4)).join('–');
  return [
    ['web', 1, depths, (start.webHeight + end.webHeight) / 2, start.webThickness],
    ['flange', 2, formatNumber(start.flangeWidth, 4), start.flangeWidth, start.flangeThickness],
  ].map(([part, count, widthText, meanWidth, thickness]) => ({
    part,
    count,
    thickness,
    size: `${widthText}×${thickness}`,
    mass: (count * length * meanWidth * thickness * STEEL_DENSITY) / MM_PER_M ** 2,
  }));
}

/** Lists the groups of the member schedule, each with its total `length` in one frame. */
export function listPebGroups(geometry) {
  const groups = new Map();
  for (const segment of listFrameSegments(geometry)) {
    const { groupId, material, length, count } = segment;
    const label = listSegmentPlates(segment).map(
      (plate) => (plate.count > 1 ? `${plate.count} PL` : 'PL') + ` ${plate.size}`,
    );
    const totalLength = (groups.get(groupId)?.length ?? 0) + count * length;
    groups.set(groupId, {
      groupId,
      label: label.join(' + '),
      material: material.name,
      yieldStress: material.Fy,
      length: totalLength,
    });
  }
  return [...groups.values()];
}

/** Returns the mass of one frame in kg. */
export function getFrameMass(geometry) {
  return sumBy(
    listFrameSegments(geometry),
    (segment) => segment.count * sumBy(listSegmentPlates(segment), (plate) => plate.mass),
  );
}

/** A `plate` quantity also has its `label`, its `thickness` in mm and its `count`, and `length` is their total. */
export function listPebQuantities(inputs, geometry, frameCount, purlins) {
  const segments = listFrameSegments(geometry);
  const plates = segments.flatMap((segment) =>
    listSegmentPlates(segment).map(({ part, count, thickness, size, mass }) => {
      const segmentCount = frameCount * segment.count;
      return {
        id: `plate-${segment.id}-${part}`,
        kind: 'plate',
        groupId: segment.groupId,
        variant: part,
        label: `PL ${size}×${Math.round(segment.length * MM_PER_M)}`,
        thickness,
        count: segmentCount * count,
        length: segmentCount * count * segment.length,
        quantity: segmentCount * mass,
        unit: 'kg',
      };
    }),
  );
  const paintArea = sumBy(
    segments,
    ({ taperedSection, length, count }) =>
      (frameCount * count * length * getSectionAt(taperedSection, 0.5).perimeter) / MM_PER_M,
  );
  const [purlinSteel, purlinPaint] = listSteelQuantities([purlins.steel]);
  const roofArea = 2 * geometry.rafter.length * inputs.buildingLength;
  return [
    ...plates,
    purlinSteel,
    { ...purlinPaint, quantity: purlinPaint.quantity + paintArea },
    ...purlins.sagRods,
    { id: 'roofing', kind: 'roofing', variant: inputs.roofing, quantity: roofArea, unit: 'm²' },
  ];
}
