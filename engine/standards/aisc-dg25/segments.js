// A segment is one linear taper of a member: `{ start, end, taperedSection }`, with its ends measured along the member.
import { interpolatePlates, sliceTaperedSection } from '../../analysis/taperedSection.js';
import { createWeldedIShape } from '../../sections/shapes.js';

/** Positions closer than this are the same position. */
export const POSITION_TOLERANCE = 1e-5;

/** Returns the properties of the welded section at `fraction` of a tapered section. */
export function getSectionAt(taperedSection, fraction) {
  const { webHeight, webThickness, flangeWidth, flangeThickness } = interpolatePlates(taperedSection, fraction);
  return createWeldedIShape({
    d: webHeight + 2 * flangeThickness,
    bf: flangeWidth,
    tw: webThickness,
    tf: flangeThickness,
  });
}

/** Returns the parts of `segments` that lie between the positions `from` and `to`. */
export function sliceSegments(segments, from, to) {
  return segments.flatMap((segment) => {
    const start = Math.max(from, segment.start);
    const end = Math.min(to, segment.end);
    if (end - start <= POSITION_TOLERANCE) return [];
    const toFraction = (position) => (position - segment.start) / (segment.end - segment.start);
    const taperedSection = sliceTaperedSection(segment.taperedSection, toFraction(start), toFraction(end));
    return [{ ...segment, start, end, taperedSection }];
  });
}

/** Returns `positions` in ascending order, without those within `tolerance` of the one before. */
export function sortDistinctPositions(positions, tolerance = POSITION_TOLERANCE) {
  return [...positions]
    .sort((first, second) => first - second)
    .filter((position, index, sorted) => index === 0 || position - sorted[index - 1] > tolerance);
}
