// Numbered lines cross the X axis and lettered lines cross the Y axis. Y runs down the plan.

export const AXES = ['x', 'y'];
export const OTHER_AXIS = { x: 'y', y: 'x' };

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Returns A to Z, then AA, AB and so on. Drawings omit I and O, which read as digits. */
export function formatLineLetter(index) {
  const letter = LETTERS[index % LETTERS.length];
  return index < LETTERS.length ? letter : formatLineLetter(Math.floor(index / LETTERS.length) - 1) + letter;
}

/** Returns the id of a grid point, such as `B-2`. The hyphen keeps point F-1 distinct from footing type F1. */
export function formatPointId({ xIndex, yIndex }) {
  return `${formatLineLetter(yIndex)}-${xIndex + 1}`;
}

function accumulateSpacings(spacings) {
  const positions = [0];
  for (const spacing of spacings) positions.push(positions.at(-1) + spacing);
  return positions;
}

/** Returns the positions of the grid lines along each axis, in m. */
export function getGridLines({ spacingsX, spacingsY }) {
  return { x: accumulateSpacings(spacingsX), y: accumulateSpacings(spacingsY) };
}
