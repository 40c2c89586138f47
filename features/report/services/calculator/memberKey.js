import { createCanvas } from '@saoek/engine/diagrams/canvas.js';
import { sumBy } from '@saoek/engine/utils/numbers.js';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const LABEL_OFFSETS = [0, -13, 13];

function findCenter({ points, x, y }) {
  if (!points) return { x, y };
  return { x: sumBy(points, (point) => point.x) / points.length, y: sumBy(points, (point) => point.y) / points.length };
}

/** Redraws a ratio diagram with each member's id in place of its ratio, so that a reader can locate a table's rows. */
export function drawMemberKey({ width, height, primitives }) {
  const shapes = primitives.filter(({ type, role }) => type !== 'text' && !['dimension', 'background'].includes(role));
  const canvas = createCanvas({ width, height }, { left: 0, right: width, bottom: 0, top: height }, NO_PADDING);
  const labelledIds = new Set();
  for (const shape of shapes) {
    if (!shape.memberId || labelledIds.has(shape.memberId)) continue;
    const { x, y } = findCenter(shape);
    const positions = LABEL_OFFSETS.map((offset) => ({ x, y: y + offset }));
    if (canvas.addLabel(positions, shape.memberId, 'label')) labelledIds.add(shape.memberId);
  }
  const plainShapes = shapes.map((shape) => (shape.memberId ? { ...shape, role: 'guide' } : shape));
  return { width, height, primitives: [...plainShapes, ...canvas.toDiagram().primitives] };
}
