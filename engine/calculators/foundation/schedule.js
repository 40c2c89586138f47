// Footing types and their notation. The notation is that of Thai drawings, which needs no translation.
import { formatFixed } from '../../utils/format.js';
import { MM_PER_M } from '../../utils/numbers.js';

/** Prints two decimals, or three when the length is not a whole number of centimetres. */
export function formatMetres(lengthInMm) {
  return formatFixed(lengthInMm / MM_PER_M, Math.round(lengthInMm) % 10 === 0 ? 2 : 3);
}

export function formatTypeSize({ sizeX, sizeY, thickness }) {
  return `${[sizeX, sizeY, thickness].map(formatMetres).join(' × ')} m`;
}

export function formatBars(count, diameter) {
  return `${count}-DB${diameter}`;
}

/** Returns `8-DB16 #` for equal bars each way, else the bars along X and along Y. */
export function formatMat({ countX, countY, diameter }) {
  if (countX === countY) return `${formatBars(countX, diameter)} #`;
  return `X ${formatBars(countX, diameter)}, Y ${formatBars(countY, diameter)}`;
}

/** Returns the locks that reproduce a footing type. */
export function getTypeLocks({ sizeX, sizeY, thickness, piles, bottomBars, topBars, dowels }) {
  return {
    sizeX,
    sizeY,
    thickness,
    ...(piles && { pileCount: piles.count, pileSpacing: piles.spacing, longAxis: piles.longAxis }),
    barDiameter: bottomBars.diameter,
    barCountX: bottomBars.countX,
    barCountY: bottomBars.countY,
    ...(topBars && { topBarDiameter: topBars.diameter, topBarCountX: topBars.countX, topBarCountY: topBars.countY }),
    dowelDiameter: dowels.diameter,
    dowelCount: dowels.count,
  };
}

/**
 * Groups designs with identical details into types F1, F2, ..., smallest first. `designs[i]` is the design of footing
 * i. Returns the `types`, each with its `count` and largest `tieBeamMoments`, and the type id of each footing.
 */
export function groupFootingTypes(designs) {
  const typesByKey = new Map();
  const footingTypes = designs.map(({ details, tieBeamMoments }) => {
    const key = JSON.stringify(details);
    if (!typesByKey.has(key)) typesByKey.set(key, { id: '', count: 0, ...details, tieBeamMoments: { x: 0, y: 0 } });
    const type = typesByKey.get(key);
    type.count += 1;
    type.tieBeamMoments.x = Math.max(type.tieBeamMoments.x, tieBeamMoments.x);
    type.tieBeamMoments.y = Math.max(type.tieBeamMoments.y, tieBeamMoments.y);
    return type;
  });
  const getVolume = (type) => type.sizeX * type.sizeY * type.thickness;
  const types = [...typesByKey.values()].sort(
    (first, second) => (first.piles?.count ?? 0) - (second.piles?.count ?? 0) || getVolume(first) - getVolume(second),
  );
  types.forEach((type, index) => {
    type.id = `F${index + 1}`;
  });
  return { types, typeIds: footingTypes.map((type) => type.id) };
}
