// Compression of a tapered member. A buckling mode belongs to one length between restraints.
import { getPlateProperties } from '../../analysis/taperedSection.js';
import { findMaximumBy } from '../../utils/numbers.js';
import { getCriticalStress } from '../aisc-360-16/compression.js';
import { getEffectiveArea } from '../aisc-360-16/effectiveArea.js';

function getGrossStrength({ bucklingLoad: Pe, leastArea: A, Fy }, steps) {
  steps?.add('elasticBucklingStress', 'F_e = P_e / A_min', { P_e: Pe, A_min: A }, Pe / A, 'MPa', 'DG25 5.3');
  return getCriticalStress(Fy, Pe / A, steps) * A;
}

/** Returns the buckling mode of `segments` whose elastic load is `getBucklingLoad(steps)`. */
export function createBucklingMode(segments, getBucklingLoad) {
  const ends = segments.flatMap(({ taperedSection }) => [taperedSection.start, taperedSection.end]);
  const mode = {
    getBucklingLoad,
    bucklingLoad: getBucklingLoad(),
    leastArea: Math.min(...ends.map((plates) => getPlateProperties(plates).area)),
    Fy: Math.min(...segments.map((segment) => segment.material.Fy)),
  };
  return { ...mode, grossStrength: getGrossStrength(mode) };
}

/**
 * Returns the design compressive strength at one section. The column curve applies to the most stressed section of the
 * governing mode in `modes`, and slender plates are reduced at the stress that this section then carries.
 */
export function getTaperedCompressiveStrength({ section, material, modes }, steps) {
  const mode = findMaximumBy(modes, ({ grossStrength }) => -grossStrength);
  const f = mode.grossStrength / section.A;
  if (steps) {
    for (const { getBucklingLoad } of modes) getBucklingLoad(steps);
    const values = { F_cr: getGrossStrength(mode, steps) / mode.leastArea, A_min: mode.leastArea, A_g: section.A };
    steps.add('sectionStress', 'f = F_cr * A_min / A_g', values, f, 'MPa', 'DG25 5.3');
  }
  const Ae = getEffectiveArea(section, material, f, steps);
  const designStrength = 0.9 * f * Ae;
  steps?.add('designCompressiveStrength', 'φP_n = 0.9 * f * A_e', { f, A_e: Ae }, designStrength, 'N', 'AISC E7-1');
  return { designStrength, clause: Ae < section.A ? 'AISC E7' : 'AISC E3' };
}
