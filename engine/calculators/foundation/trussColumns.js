// The cantilever columns between a truss, whose reactions act at the eaves, and its footings.
import { MEMBER_DRAG_COEFFICIENT } from '../../loads/buildingWind.js';
import { createWindCases } from '../../loads/windCases.js';
import { GUST_FACTOR } from '../../loads/windSite.js';
import { clamp, findMaximumBy, MM_PER_M, roundTo, roundUp, toRadians } from '../../utils/numbers.js';
import { createTrussGeometry } from '../truss/geometry.js';
import { CONCRETE_UNIT_WEIGHT } from './materials.js';

// CpCg of a column that stands in the open.
const OPEN_COLUMN_COEFFICIENT = MEMBER_DRAG_COEFFICIENT * GUST_FACTOR;

/** Returns the weight in kN/m of a square concrete column whose side is `size` mm. */
export function getConcreteColumnWeight(size) {
  return roundTo(CONCRETE_UNIT_WEIGHT * (size / MM_PER_M) ** 2, 2);
}

/** Returns the heights in m of the left and the right column. The supports of a parallel-chord truss follow its slope. */
function listColumnHeights({ eaveHeight, roofShape, span, pitch }) {
  return [eaveHeight, eaveHeight + (roofShape === 'parallelChord' ? span * Math.tan(toRadians(pitch)) : 0)];
}

/** Returns square concrete columns with a side of a twelfth of the taller one's height. */
export function getDefaultTrussColumns(inputs) {
  const size = clamp(roundUp((Math.max(...listColumnHeights(inputs)) * MM_PER_M) / 12, 50), 250, 2000);
  return { size, weight: getConcreteColumnWeight(size), hasWalls: true };
}

/**
 * Returns the horizontal force with which the truss makes the top of `column` sway as far as that of `other`. Both are
 * cantilevers `{ height, windIntensity }` of one section, and each takes `topShear` before they are linked.
 */
function getLinkForce(column, other, topShear) {
  const getSway = ({ height, windIntensity }) => (topShear * height ** 3) / 3 + (windIntensity * height ** 4) / 8;
  return (3 * (getSway(other) - getSway(column))) / (column.height ** 3 + other.height ** 3);
}

/** Returns a function from the LOAD_COMPONENTS that `reaction` gives the top of its column to those at the base. */
export function createColumnTransfer(inputs, { size, weight, hasWalls }) {
  const heights = listColumnHeights(inputs);
  const supportSlope = (heights[1] - heights[0]) / inputs.span;
  const wind = createWindCases(inputs, createTrussGeometry(inputs).building);

  function getWindIntensity(isLeft, loadCase) {
    const windCase = wind.cases.find(({ id }) => id === loadCase);
    if (!windCase) return 0;
    if (hasWalls) {
      const pressure = isLeft ? windCase.leftWall - windCase.internal : windCase.internal - windCase.rightWall;
      return pressure * inputs.trussSpacing;
    }
    const drag = windCase.direction === 'across' ? (OPEN_COLUMN_COEFFICIENT * wind.site.pressure * size) / MM_PER_M : 0;
    return windCase.side === 'left' ? drag : -drag;
  }

  return ([axial, topShear], reaction) => {
    const [column, other] = [reaction.x === 0, reaction.x !== 0].map((isLeft) => ({
      height: heights[isLeft ? 0 : 1],
      windIntensity: getWindIntensity(isLeft, reaction.loadCase),
    }));
    const { height, windIntensity } = column;
    const windForce = windIntensity * height;
    const columnWeight = reaction.loadCase === 'dead' ? weight * height : 0;
    const getBaseLoad = (linkForce) => {
      const topForce = topShear + linkForce;
      const axialLoad = axial + columnWeight - supportSlope * linkForce;
      return [axialLoad, topForce + windForce, 0, (topForce + windForce / 2) * height, 0];
    };
    // Linking columns of one height only evens out their moments, but a short column draws load from a tall one.
    const linkForces = supportSlope === 0 ? [0] : [0, getLinkForce(column, other, topShear)];
    return findMaximumBy(linkForces.map(getBaseLoad), ([, , , moment]) => Math.abs(moment));
  };
}
