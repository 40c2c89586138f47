import {
  createLayer,
  divideRange,
  interpolatePoint,
  isUpperSideVisible,
  projectLayer,
  projectPoint,
  shadeColor,
} from './geometry.js';

const FASCIA_DEPTH = 0.26;
const MONO_PITCH_SLOPE = 0.2;
const COURSE_SPACING = 0.11;

/**
 * Describes a roof in its own axes: `across` the ridge from 0 to `span`, height above the wall, and `along` the ridge
 * from 0 to `length`. Each plane lists its two eave corners first. `endWall` is the wall under the roof's end.
 */
function describeRoof(roofType, span, length, { roofSlope, overhang }) {
  const [near, far, start, end, middle] = [-overhang, span + overhang, -overhang, length + overhang, span / 2];
  if (roofType === 'flat') {
    return {
      planes: [
        [
          [near, 0.45, start],
          [far, 0.45, start],
          [far, 0.45, end],
          [near, 0.45, end],
        ],
      ],
      endWall: [],
    };
  }
  if (roofType === 'monoPitch') {
    const getHeight = (across) => 0.3 + (span - across) * MONO_PITCH_SLOPE;
    const [low, high] = [getHeight(far), getHeight(near)];
    return {
      planes: [
        [
          [far, low, start],
          [far, low, end],
          [near, high, end],
          [near, high, start],
        ],
      ],
      endWall: [
        [0, 0],
        [span, 0],
        [span, getHeight(span)],
        [0, getHeight(0)],
      ],
    };
  }
  const isHip = roofType === 'hip';
  const eave = isHip ? 0.25 : 0.25 - overhang * roofSlope * 0.5;
  const ridge = isHip ? eave + far * 0.55 * roofSlope : 0.25 + middle * roofSlope;
  const inset = isHip ? Math.min(middle, length / 2) + overhang : 0;
  const [ridgeStart, ridgeEnd] = [
    [middle, ridge, start + inset],
    [middle, ridge, end - inset],
  ];
  const slopes = [near, far].map((across) => [[across, eave, start], [across, eave, end], ridgeEnd, ridgeStart]);
  if (!isHip) {
    const wallTop = eave + ((ridge - eave) * overhang) / (middle + overhang);
    return {
      planes: slopes,
      endWall: [
        [0, -0.1],
        [span, -0.1],
        [span, wallTop],
        [middle, ridge],
        [0, wallTop],
      ],
    };
  }
  const hips = [
    [start, ridgeStart],
    [end, ridgeEnd],
  ].map(([along, apex]) => [[near, eave, along], [far, eave, along], apex, apex]);
  return { planes: [...slopes, ...hips], endWall: [] };
}

function lowerPoint([x, y, z], distance) {
  return [x, y - distance, z];
}

function createFascia(start, end, depth) {
  return [start, end, lowerPoint(end, depth), lowerPoint(start, depth)];
}

function listEdges(plane) {
  return plane.map((point, index) => [point, plane[(index + 1) % plane.length]]);
}

function listCourses([eaveStart, eaveEnd, ridgeEnd, ridgeStart]) {
  return divideRange(0, 1, COURSE_SPACING)
    .slice(1, -1)
    .map((fraction) =>
      createFascia(
        interpolatePoint(eaveStart, ridgeStart, fraction),
        interpolatePoint(eaveEnd, ridgeEnd, fraction),
        0.05,
      ),
    );
}

/** The upturned tips of a Thai bargeboard, at the apex and at both eaves. */
function drawFinials([left, right], color) {
  const createTip = (point, lean, height) => {
    const [x, y] = projectPoint(point);
    return [
      [x - 0.22, y + 0.3],
      [x + 0.22, y + 0.3],
      [x + lean + 0.1, y - height * 0.3],
      [x + lean, y - height],
      [x + lean * 0.7 - 0.08, y - height * 0.25],
    ];
  };
  return createLayer(color, [createTip(left[0], -0.4, 0.9), createTip(right[0], 0.4, 0.9), createTip(left[3], 0, 1.2)]);
}

/**
 * Returns the layers of the roof of `block` that go `behind` its walls and `inFront` of them, and `gable`, the outline
 * [x, y] of the front wall above the top storey. The ridge of a wing runs along the street.
 */
export function drawRoof(block, { roofType, roofColor, sketchStyle }) {
  const { left, right, front, back, top, isWing } = block;
  const [width, depth] = [right - left, back - front];
  const toPoint = ([across, height, along]) =>
    isWing ? [left + along, top + height, back - across] : [left + across, top + height, front + along];
  // A wing's ridge runs on into the main roof.
  const wingLength = width + (roofType === 'monoPitch' ? -sketchStyle.overhang : 2);
  const roof = isWing
    ? describeRoof(roofType, depth, wingLength, { ...sketchStyle, roofSlope: sketchStyle.roofSlope * 0.8 })
    : describeRoof(roofType, width, depth, sketchStyle);
  const planes = roof.planes.map((plane) => plane.map(toPoint));
  const visiblePlanes = planes.filter(isUpperSideVisible);
  const fasciaDepth = roofType === 'flat' ? 0.45 : FASCIA_DEPTH;
  const trimColor = sketchStyle.trimColor ?? shadeColor(roofColor, 0.25);

  const isFrontEdge = (edge) => edge.every(([, , z]) => z <= front - sketchStyle.overhang + 1e-6);
  const isRightEdge = (edge) => !isWing && edge.every(([x]) => x >= right + sketchStyle.overhang - 1e-6);
  const drawFascias = (color, isIncluded) =>
    projectLayer(
      color,
      planes.flatMap((plane) => listEdges(plane).filter(isIncluded)).map((edge) => createFascia(...edge, fasciaDepth)),
    );
  const drawPlane = (plane) => {
    const isFacingStreet = isFrontEdge(plane.slice(0, 2));
    return projectLayer(shadeColor(roofColor, isFacingStreet ? 0 : 0.16), [plane]);
  };
  const hasFinials = sketchStyle.hasThaiGable && roofType === 'gable' && !isWing;
  const soffits = planes.map((plane) => plane.map((point) => lowerPoint(point, fasciaDepth)));

  return {
    behind: soffits.map((soffit) => projectLayer(shadeColor(roofColor, 0.5), [soffit])),
    gable: isWing ? [] : roof.endWall.map(([across, height]) => [left + across, top + height]),
    inFront: [
      ...visiblePlanes.map(drawPlane),
      projectLayer('#000000', roofType === 'flat' ? [] : visiblePlanes.flatMap(listCourses), 0.18),
      drawFascias(shadeColor(trimColor, 0.22), isRightEdge),
      drawFascias(trimColor, isFrontEdge),
      ...(hasFinials ? [drawFinials(planes, trimColor)] : []),
    ],
  };
}
