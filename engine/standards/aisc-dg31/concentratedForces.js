// AISC 360-16 J10 on the solid, unstiffened web of an expanded beam, in N and mm.
// `bearing` is `{ length, isAtEnd }`. A force that is not at the end acts at least one beam depth from it.

export function getWebYieldingStrength({ parent }, { Fy }, { length, isAtEnd }, steps) {
  const k = parent.tf + parent.rootRadius;
  const spread = isAtEnd ? 2.5 : 5;
  const strength = Fy * parent.tw * (spread * k + length);
  const values = { F_y: Fy, t_w: parent.tw, k, l_b: length };
  const clause = isAtEnd ? 'AISC J10-3' : 'AISC J10-2';
  steps?.add('bearingStrength', `φR_n = 1.0 * F_y * t_w * (${spread} * k + l_b)`, values, strength, 'N', clause);
  return strength;
}

export function getWebCripplingStrength({ parent, depth: d }, { E, Fy }, { length, isAtEnd }, steps) {
  const { tw, tf } = parent;
  const isLongEndBearing = isAtEnd && length / d > 0.2;
  const n = isLongEndBearing ? (4 * length) / d - 0.2 : (3 * length) / d;
  const k = isAtEnd ? 0.4 : 0.8;
  const strength = 0.75 * k * tw ** 2 * (1 + n * (tw / tf) ** 1.5) * Math.sqrt((E * Fy * tf) / tw);
  if (steps) {
    const values = { l_b: length, d_g: d, n, t_w: tw, t_f: tf, E, F_y: Fy };
    const clause = isAtEnd ? 'AISC J10-5' : 'AISC J10-4';
    const formula = `φR_n = 0.75 * ${k} * t_w^2 * (1 + n * (t_w / t_f)^1.5) * sqrt(E * F_y * t_f / t_w)`;
    steps.add(
      'bearingRatio',
      isLongEndBearing ? 'n = 4 * l_b / d_g - 0.2' : 'n = 3 * l_b / d_g',
      values,
      n,
      '',
      clause,
    );
    steps.add('bearingStrength', formula, values, strength, 'N', clause);
  }
  return strength;
}

/**
 * Returns the J10.4 strength with the loaded flange free to rotate and the other flange braced `unbracedLength` apart,
 * or null where the limit state does not apply. `hasYielded` says that the moment at the load reaches the yield moment.
 */
export function getSideswayBucklingStrength({ parent, depth }, { unbracedLength, hasYielded }, steps) {
  const { tw, tf, bf, rootRadius } = parent;
  const h = depth - 2 * (tf + rootRadius);
  const ρ = h / tw / (unbracedLength / bf);
  if (ρ > 1.7) return null;
  const Cr = hasYielded ? 3.3e6 : 6.6e6;
  const strength = ((0.85 * Cr * tw ** 3 * tf) / h ** 2) * 0.4 * ρ ** 3;
  if (steps) {
    const values = { h, t_w: tw, t_f: tf, b_f: bf, L_b: unbracedLength, C_r: Cr, ρ };
    steps.add('sideswayRatio', 'ρ = (h / t_w) / (L_b / b_f)', values, ρ, '', 'AISC J10-7');
    const formula = 'φR_n = 0.85 * C_r * t_w^3 * t_f / h^2 * 0.4 * ρ^3';
    steps.add('bearingStrength', formula, values, strength, 'N', 'AISC J10-7');
  }
  return strength;
}
