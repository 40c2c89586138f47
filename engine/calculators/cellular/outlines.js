// Outlines of an expanded beam in mm, with y = 0 at mid-depth.
import { formatFixed } from '../../utils/format.js';
import { createRange } from '../../utils/numbers.js';

const ARC_INTERVAL_COUNT = 16;

export function traceWebPanel(left, right, halfHeight) {
  return [
    { x: left, y: halfHeight },
    { x: right, y: halfHeight },
    { x: right, y: -halfHeight },
    { x: left, y: -halfHeight },
  ];
}

/** Traces the upper edge of the opening at `center`, from its left corner to its right corner. */
export function traceUpperEdge({ shape, openingHeight, openingWidth, postWidth }, center) {
  const halfHeight = openingHeight / 2;
  if (shape === 'circular') {
    return createRange(ARC_INTERVAL_COUNT + 1).map((index) => {
      const angle = (Math.PI * index) / ARC_INTERVAL_COUNT;
      return { x: center - halfHeight * Math.cos(angle), y: halfHeight * Math.sin(angle) };
    });
  }
  return [
    { x: center - openingWidth / 2, y: 0 },
    { x: center - postWidth / 2, y: halfHeight },
    { x: center + postWidth / 2, y: halfHeight },
    { x: center + openingWidth / 2, y: 0 },
  ];
}

/** Closes an upper edge with its mirror image about mid-depth. */
function mirrorEdge(edge) {
  return [...edge, ...edge.map(({ x, y }) => ({ x, y: -y })).reverse()];
}

export function traceOpening(beam, center) {
  return mirrorEdge(traceUpperEdge(beam, center));
}

export function formatOpeningSize({ shape, openingHeight }) {
  return `${shape === 'circular' ? 'Ø' : ''}${formatFixed(openingHeight, 0)}`;
}
