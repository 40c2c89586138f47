// AS/NZS 4600 combined actions. Each argument named "ratio" is a design action over its design strength.

/** Returns Cm / αn of clause 3.5.1, or Infinity when `compression` reaches `eulerLoad`. */
export function getMomentAmplifier(compression, eulerLoad, Cm, steps) {
  if (!(compression < eulerLoad)) return Infinity;
  const amplifier = Cm / (1 - compression / eulerLoad);
  const values = steps && { C_m: Cm, N_r: compression, N_e: eulerLoad };
  steps?.add('momentAmplifier', 'δ_b = C_m / (1 - N_r / N_e)', values, amplifier, '', 'AS/NZS 3.5.1');
  return amplifier;
}

export function getAxialBendingRatio(axialRatio, majorRatio, minorRatio, clause, steps) {
  const ratio = axialRatio + majorRatio + minorRatio;
  const values = steps && { u_N: axialRatio, u_Mx: majorRatio, u_My: minorRatio };
  steps?.add('interaction', 'u = u_N + u_Mx + u_My', values, ratio, '', clause);
  return ratio;
}

/** The square root keeps the ratio proportional to the load. */
export function getBendingShearRatio(momentRatio, shearRatio, steps) {
  const ratio = Math.hypot(momentRatio, shearRatio);
  const values = steps && { u_M: momentRatio, u_V: shearRatio };
  steps?.add('interaction', 'u = sqrt(u_M^2 + u_V^2)', values, ratio, '', 'AS/NZS 7.2.3.5');
  return ratio;
}

export function getBendingBearingRatio(momentRatio, bearingRatio, steps) {
  const ratio = (1.07 * bearingRatio + momentRatio) / 1.42;
  const values = steps && { u_R: bearingRatio, u_M: momentRatio };
  steps?.add('interaction', 'u = (1.07 * u_R + u_M) / 1.42', values, ratio, '', 'AS/NZS 3.3.7');
  return ratio;
}
