// Section classification to EN 1993-1-1 Table 5.2 and SCI P355 Table 3.2. Stresses are in MPa.

/** The largest c / (tf ε) of a Class 2 and of a Class 3 flange. */
export const FLANGE_CLASS_LIMITS = { plastic: 10, elastic: 14 };

export function getEpsilon({ Fy }) {
  return Math.sqrt(235 / Fy);
}

/** Returns c / (tf ε) of the flange outstand. */
export function getFlangeSlenderness({ bf, tw, tf, rootRadius }, material) {
  return (bf - tw - 2 * rootRadius) / (2 * tf * getEpsilon(material));
}

export function hasPlasticFlange(section, material) {
  return getFlangeSlenderness(section, material) <= FLANGE_CLASS_LIMITS.plastic;
}

/** Returns the depth of `tee` with its stem cut back to the Class 2 limit at a circular opening. */
export function getEffectiveTeeDepth({ depth, tf, tw }, openingDiameter, material, steps) {
  const ε = getEpsilon(material);
  const restraintRatio = (32 * ε * tw) / (0.7 * openingDiameter);
  if (restraintRatio >= 1) return depth;
  const effectiveDepth = Math.min(depth, tf + (10 * ε * tw) / Math.sqrt(1 - restraintRatio ** 2));
  const formula = 'h_T = min(d_t, t_f + 10 * ε * t_w / sqrt(1 - (32 * ε * t_w / (0.7 * h_o))^2))';
  const values = steps && { d_t: depth, t_f: tf, t_w: tw, ε, h_o: openingDiameter };
  steps?.add('effectiveTeeDepth', formula, values, effectiveDepth, 'mm', 'P355 3.4');
  return effectiveDepth;
}
