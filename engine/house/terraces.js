import { divideRange, drawBoxes, projectLayer } from './geometry.js';
import { STOREY_HEIGHT } from './styles.js';
import { ENTRANCE_WIDTH } from './walls.js';

const TERRACE_DEPTH = 1.6;
const RAILING_HEIGHT = 1;
const RISER_HEIGHT = 0.2;
const STONE = '#CFC8BB';

function createPost(x, z, bottom, top, width) {
  return { left: x - width / 2, right: x + width / 2, bottom, top, front: z - width / 2, back: z + width / 2 };
}

function drawRailing({ left, right, front, back, top: level }, { balconyColor, frameColor, hasGlassRailing }) {
  const top = level + RAILING_HEIGHT;
  const rails = [
    { left: right - 0.07, right, bottom: top - 0.07, top, front, back },
    { left, right, bottom: top - 0.07, top, front, back: front + 0.07 },
  ];
  if (hasGlassRailing) {
    const panel = [
      [left, level, front],
      [right, level, front],
      [right, level, back],
      [right, top, back],
      [right, top, front],
      [left, top, front],
    ];
    return [projectLayer('#DDF1FA', [panel], 0.5), ...drawBoxes(balconyColor, rails)];
  }
  const balusters = [
    ...divideRange(front, back, 0.4).map((z) => createPost(right - 0.04, z, level, top, 0.05)),
    ...divideRange(left, right, 0.28).map((x) => createPost(x, front, level, top, 0.05)),
  ];
  return drawBoxes(frameColor, [...balusters, ...rails]);
}

/** Returns the plinth or the stilts under `block`. */
export function drawBase(block, { hasStilts, frameColor }) {
  const { left, right, front, back, bottom, isWing } = block;
  if (!hasStilts) return drawBoxes(STONE, [{ ...block, bottom: 0, top: bottom }]);
  const rows = [back - 0.2, (front + back) / 2, front + 0.2, ...(isWing ? [] : [front - TERRACE_DEPTH + 0.2])];
  const columns = divideRange(left + 0.2, right - 0.2, 2.5);
  return drawBoxes(
    frameColor,
    rows.flatMap((z) => columns.map((x) => createPost(x, z, 0, bottom, 0.26))),
  );
}

function drawSteps({ left, front, top }, color) {
  const stepCount = Math.round(top / RISER_HEIGHT);
  const steps = Array.from({ length: stepCount - 1 }, (_, index) => {
    const level = top - (index + 1) * (top / stepCount);
    const back = front - index * 0.3;
    return {
      left: left + 0.5,
      right: left + ENTRANCE_WIDTH - 0.5,
      bottom: level - 0.18,
      top: level,
      front: back - 0.3,
      back,
    };
  });
  return drawBoxes(color, steps);
}

/** Returns the porch of the main `block`, with its steps, and a balcony on each upper storey. */
export function drawTerraces(block, sketchStyle) {
  const { balconyColor, hasStilts, hasVeranda } = sketchStyle;
  const createSlab = (left, top, thickness) => {
    return {
      left,
      right: block.right,
      bottom: top - thickness,
      top,
      front: block.front - TERRACE_DEPTH,
      back: block.front,
    };
  };
  const porch = createSlab(block.left, block.bottom, 0.35);
  const porchColor = hasStilts ? balconyColor : STONE;

  function drawBalcony(level) {
    const slab = createSlab(block.left + (hasVeranda ? 0 : ENTRANCE_WIDTH), level, 0.28);
    const posts = (hasVeranda ? [slab.left, slab.left + ENTRANCE_WIDTH, slab.right - 0.2] : []).map((x) =>
      createPost(x + 0.1, slab.front + 0.15, level - STOREY_HEIGHT, slab.bottom, 0.2),
    );
    return [...drawBoxes(balconyColor, posts), ...drawBoxes(balconyColor, [slab]), ...drawRailing(slab, sketchStyle)];
  }

  return [
    ...drawBoxes(porchColor, [porch]),
    ...(hasStilts ? drawRailing({ ...porch, left: porch.left + ENTRANCE_WIDTH - 0.4 }, sketchStyle) : []),
    ...(balconyColor ? block.floorLevels.slice(1).flatMap(drawBalcony) : []),
    ...drawSteps(porch, porchColor),
  ];
}
