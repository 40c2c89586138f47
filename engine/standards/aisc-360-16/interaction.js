// AISC 360-16 chapter H and Appendix 8.

export function getEulerLoad(E, I, length, steps) {
  const Pe = (Math.PI ** 2 * E * I) / length ** 2;
  steps?.add('eulerLoad', 'P_e = pi^2 * E * I / L_c^2', { E, I, L_c: length }, Pe, 'N', 'AISC A-8-5');
  return Pe;
}

/** Returns B1, or Infinity when the compression `Pr` reaches the Euler load `Pe`. */
export function getMomentAmplifier(Pr, Pe, Cm, steps) {
  if (!(Pr < Pe)) return Infinity;
  const amplifier = Cm / (1 - Pr / Pe);
  const B1 = amplifier < 1 ? 1 : amplifier;
  steps?.add(
    'momentAmplifier',
    'B_1 = max(1, C_m / (1 - P_r / P_e))',
    { C_m: Cm, P_r: Pr, P_e: Pe },
    B1,
    '',
    'AISC A-8-3',
  );
  return B1;
}

/** Returns the H1.2 multiplier of Cb for a doubly symmetric member under the tension `Pr`. */
export function getTensionStiffeningFactor(Pr, Pey) {
  return Math.sqrt(1 + Pr / Pey);
}

export function getInteractionClause(axialRatio) {
  return axialRatio >= 0.2 ? 'AISC H1-1a' : 'AISC H1-1b';
}

/** Combines Pr/Pc with the sum of Mr/Mc about both axes by H1-1. */
export function getInteractionRatio(axialRatio, momentRatio, steps) {
  const isAxialDominant = axialRatio >= 0.2;
  const ratio = isAxialDominant ? axialRatio + (8 / 9) * momentRatio : axialRatio / 2 + momentRatio;
  if (steps) {
    const formula = isAxialDominant ? 'u = u_P + 8 / 9 * u_M' : 'u = u_P / 2 + u_M';
    steps.add(
      'interaction',
      formula,
      { u_P: axialRatio, u_M: momentRatio },
      ratio,
      '',
      getInteractionClause(axialRatio),
    );
  }
  return ratio;
}

/** Combines the ratios of an unsymmetric section by H2-1. */
export function getLinearInteractionRatio(axialRatio, momentRatio, steps) {
  const ratio = axialRatio + momentRatio;
  steps?.add('interaction', 'u = u_P + u_M', { u_P: axialRatio, u_M: momentRatio }, ratio, '', 'AISC H2-1');
  return ratio;
}
