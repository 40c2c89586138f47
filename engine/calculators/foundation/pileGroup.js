// Layouts and reactions of a pile group under a rigid cap.
import { sumBy } from '../../utils/numbers.js';

/** The tolerance on the position of a pile, in m (foundation regulation, clause 28). */
export const POSITION_ERROR = 0.075;

const ROW_PITCH = Math.sqrt(3) / 2;
const createGrid = (alongs, acrosses) => alongs.flatMap((along) => acrosses.map((across) => [along, across]));

// Centres as [along the long axis, across it] at unit spacing. The centroid is the origin and the axes are principal.
const LAYOUTS = {
  1: [[0, 0]],
  2: createGrid([-0.5, 0.5], [0]),
  3: [[(2 * ROW_PITCH) / 3, 0], ...createGrid([-ROW_PITCH / 3], [-0.5, 0.5])],
  4: createGrid([-0.5, 0.5], [-0.5, 0.5]),
  5: [[0, 0], ...createGrid([-Math.SQRT1_2, Math.SQRT1_2], [-Math.SQRT1_2, Math.SQRT1_2])],
  6: createGrid([-1, 0, 1], [-0.5, 0.5]),
  7: [...createGrid([-1, 0, 1], [0]), ...createGrid([-0.5, 0.5], [-ROW_PITCH, ROW_PITCH])],
  8: [...createGrid([-1, 0, 1], [-1, 1]), ...createGrid([-1, 1], [0])],
  9: createGrid([-1, 0, 1], [-1, 0, 1]),
};

/** Returns the pile centres `{ x, y }` in the unit of `spacing`. */
export function layOutPiles(count, spacing, longAxis) {
  return LAYOUTS[count].map(([along, across]) =>
    longAxis === 'x' ? { x: along * spacing, y: across * spacing } : { x: across * spacing, y: along * spacing },
  );
}

/**
 * Adds to each pile its reaction per unit moment along each axis and in the worst direction. `inertia` is Σx² and
 * Σy²; along an axis where it is zero, the piles take no moment and a tie beam must.
 */
export function createPileGroup(centres) {
  const inertia = { x: sumBy(centres, ({ x }) => x * x), y: sumBy(centres, ({ y }) => y * y) };
  const piles = centres.map(({ x, y }) => {
    const influenceX = inertia.x > 0 ? x / inertia.x : 0;
    const influenceY = inertia.y > 0 ? y / inertia.y : 0;
    return { x, y, influenceX, influenceY, worstInfluence: Math.hypot(influenceX, influenceY) };
  });
  return { piles, inertia };
}

/** Returns the reaction of each pile, positive in compression. */
export function getPileReactions({ piles }, force, { momentX, momentY }) {
  const share = force / piles.length;
  const reactions = [];
  for (let index = 0; index < piles.length; index += 1) {
    reactions[index] = share + momentX * piles[index].influenceX + momentY * piles[index].influenceY;
  }
  return reactions;
}
