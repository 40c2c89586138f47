// The beam that a set of inputs describes, and the positions of its openings and posts, in mm.
import { createCastellatedBeam, createCellularBeam } from '../../sections/expandedBeam.js';
import { getSection } from '../../sections/library.js';
import { createRange, MM_PER_M, toRadians } from '../../utils/numbers.js';

export function createBeam(inputs, steps) {
  const parent = getSection(inputs.parentSection);
  if (inputs.openingShape === 'circular') return createCellularBeam(parent, inputs, steps);
  const { openingHeight, postWidth, cutAngle } = inputs;
  const cutProjection = openingHeight / 2 / Math.tan(toRadians(cutAngle));
  return createCastellatedBeam(parent, { openingHeight, postWidth, cutProjection }, steps);
}

/** Returns the length of solid web on each side of a concentrated force: half a beam depth beyond its bearing. */
function getClearDistance({ bearingLength }, beam) {
  return (beam.depth + bearingLength) / 2;
}

/** Returns the largest number of openings that leaves a full end post at each support. */
export function countOpenings(inputs, beam) {
  const bearingDistance = inputs.endSupport === 'seated' ? getClearDistance(inputs, beam) : 0;
  const minimumEndPost = Math.max(beam.postWidth, beam.openingHeight / 2, bearingDistance);
  const availableLength = inputs.span * MM_PER_M - 2 * minimumEndPost - beam.openingWidth;
  return Math.max(0, Math.floor(availableLength / beam.spacing) + 1);
}

/**
 * Centres the openings on the span. An opening near a point load `isFilled` with a plate. Post `i` lies between
 * `stations[i]` and `stations[i + 1]`, which are the supports and the opening centres; it `isSolid` if no opening
 * borders it.
 */
export function createLayout(inputs, beam) {
  const span = inputs.span * MM_PER_M;
  const count = countOpenings(inputs, beam);
  const firstCenter = (span - (count - 1) * beam.spacing) / 2;
  const fillDistance = getClearDistance(inputs, beam) + beam.openingWidth / 2;
  const openings = createRange(count).map((index) => {
    const center = firstCenter + index * beam.spacing;
    const isFilled = inputs.pointLoads.some(({ position }) => Math.abs(position * MM_PER_M - center) < fillDistance);
    return { id: `O${index + 1}`, center, isFilled };
  });
  const posts = createRange(count + 1).map((index) => ({
    id: `WP${index + 1}`,
    isEnd: index === 0 || index === count,
    isSolid: (openings[index - 1]?.isFilled ?? true) && (openings[index]?.isFilled ?? true),
  }));
  return {
    span,
    openings,
    posts,
    stations: [0, ...openings.map((opening) => opening.center), span],
    openingCount: openings.filter((opening) => !opening.isFilled).length,
    endPostWidth: firstCenter - beam.openingWidth / 2,
  };
}
