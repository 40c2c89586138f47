// AISC 360-16 F9 and F10: double and single angles, bending in the plane of the long leg (the stem).

/** Returns the F10.2 strength for the yield moment `My` and the elastic buckling moment `Mcr`. */
function getBucklingCurveMoment(My, Mcr, steps) {
  const isInelastic = My <= Mcr;
  const Mn = isInelastic ? Math.min(1.92 - 1.17 * Math.sqrt(My / Mcr), 1.5) * My : (0.92 - (0.17 * Mcr) / My) * Mcr;
  const formula = isInelastic
    ? 'M_n = min(1.92 - 1.17 * sqrt(M_y / M_cr), 1.5) * M_y'
    : 'M_n = (0.92 - 0.17 * M_cr / M_y) * M_cr';
  const clause = isInelastic ? 'AISC F10-2' : 'AISC F10-3';
  steps?.add('lateralTorsionalBuckling', formula, { M_y: My, M_cr: Mcr }, Mn, 'N·mm', clause);
  return Mn;
}

/** `Sc` is the elastic modulus to the toe in compression. A compact leg gives Infinity. */
function getLegBucklingMoment(λ, Sc, { E, Fy }, steps) {
  const rootRatio = Math.sqrt(E / Fy);
  if (λ <= 0.54 * rootRatio) return Infinity;
  const isSlender = λ > 0.91 * rootRatio;
  const Mn = isSlender ? (0.71 * E * Sc) / λ ** 2 : Fy * Sc * (2.43 - (1.72 * λ) / rootRatio);
  const formula = isSlender ? 'M_n = 0.71 * E * S_c / λ^2' : 'M_n = F_y * S_c * (2.43 - 1.72 * λ * sqrt(F_y / E))';
  steps?.add(
    'legLocalBuckling',
    formula,
    { E, F_y: Fy, S_c: Sc, λ },
    Mn,
    'N·mm',
    isSlender ? 'AISC F10-7' : 'AISC F10-6',
  );
  return Mn;
}

function getYieldMoment(Fy, S, clause, steps) {
  steps?.add('yieldMoment', 'M_y = F_y * S', { F_y: Fy, S }, Fy * S, 'N·mm', clause);
  return Fy * S;
}

function getDoubleAngleLateralBuckling({ section, material, unbracedLength: Lb, stemInTension }, My, Mp, steps) {
  const { longLeg: d, Iy, J, Sx, ry } = section;
  const { E, Fy } = material;
  const Lp = 1.76 * ry * Math.sqrt(E / Fy);
  if (Lb === 0 || (stemInTension && Lb <= Lp)) return Mp;
  const Lr = 1.95 * (E / Fy) * (Math.sqrt(Iy * J) / Sx) * Math.sqrt((2.36 * (Fy / E) * d * Sx) / J + 1);
  if (stemInTension && Lb <= Lr) {
    const Mn = Mp - ((Mp - My) * (Lb - Lp)) / (Lr - Lp);
    const formula = 'M_n = M_p - (M_p - M_y) * (L_b - L_p) / (L_r - L_p)';
    const values = steps && { M_p: Mp, M_y: My, L_b: Lb, L_p: Lp, L_r: Lr };
    steps?.add('lateralTorsionalBuckling', formula, values, Mn, 'N·mm', 'AISC F9-6');
    return Mn;
  }
  const B = (stemInTension ? 2.3 : -2.3) * (d / Lb) * Math.sqrt(Iy / J);
  const Mcr = ((1.95 * E) / Lb) * Math.sqrt(Iy * J) * (B + Math.sqrt(1 + B * B));
  const formula = 'M_cr = 1.95 * E / L_b * sqrt(I_y * J) * (B + sqrt(1 + B^2))';
  steps?.add('elasticBucklingMoment', formula, { E, L_b: Lb, I_y: Iy, J, B }, Mcr, 'N·mm', 'AISC F9-10');
  return stemInTension ? Mcr : getBucklingCurveMoment(My, Mcr, steps);
}

export function getDoubleAngleMoment(member, steps) {
  const { section, material, stemInTension } = member;
  const { longLeg, shortLeg, t, Sx } = section;
  const My = getYieldMoment(material.Fy, Sx, 'AISC F9-3', steps);
  const Mp = stemInTension ? Math.min(material.Fy * section.Zx, 1.6 * My) : 1.5 * My;
  const formula = stemInTension ? 'M_p = min(F_y * Z_x, 1.6 * M_y)' : 'M_p = 1.5 * M_y';
  steps?.add('plasticMoment', formula, { F_y: material.Fy, Z_x: section.Zx, M_y: My }, Mp, 'N·mm', 'AISC F9');
  const lateralMoment = getDoubleAngleLateralBuckling(member, My, Mp, steps);
  const localMoment = stemInTension
    ? getLegBucklingMoment(shortLeg / t, section.Ix / section.centroidY, material, steps)
    : getLegBucklingMoment(longLeg / t, Sx, material, steps);
  return { nominalMoment: Math.min(Mp, lateralMoment, localMoment), clause: 'AISC F9' };
}

/** Geometric-axis bending. Without lateral restraint the elastic modulus is reduced to 80 %. */
function getEqualLegMoment(member, steps) {
  const { section, material, unbracedLength: Lb, stemInTension, restrainedAtMaximumMoment } = member;
  const { longLeg: b, t } = section;
  const { E } = material;
  const S = (restrainedAtMaximumMoment || Lb === 0 ? 1 : 0.8) * section.Sx;
  const My = getYieldMoment(material.Fy, S, 'AISC F10', steps);
  const legMoment = getLegBucklingMoment(b / t, S, material, steps);
  if (Lb === 0) return { nominalMoment: Math.min(1.5 * My, legMoment) };

  const k = (restrainedAtMaximumMoment ? 1.25 : 1) * 0.58;
  const Cb = Math.min(member.momentGradientFactor, 1.5);
  const Mcr =
    ((k * E * b ** 4 * t * Cb) / Lb ** 2) * (Math.sqrt(1 + 0.88 * ((Lb * t) / b ** 2) ** 2) + (stemInTension ? 1 : -1));
  if (steps) {
    const formula = `M_cr = k * E * b^4 * t * C_b / L_b^2 * (sqrt(1 + 0.88 * (L_b * t / b^2)^2) ${stemInTension ? '+' : '-'} 1)`;
    steps.add('elasticBucklingMoment', formula, { k, E, b, t, C_b: Cb, L_b: Lb }, Mcr, 'N·mm', 'AISC F10-5');
  }
  const lateralMoment = getBucklingCurveMoment(My, Mcr, steps);
  return {
    nominalMoment: Math.min(lateralMoment, legMoment),
    elasticBucklingMoment: Mcr,
    lateralTorsionalNominalMoment: lateralMoment,
    legLocalBucklingNominalMoment: legMoment,
  };
}

/** Resolves the moment onto the principal axes, with the unfavourable sign of βw, and adds the ratios as in H2. */
function getUnequalLegMoment({ section, material, unbracedLength: Lb, momentGradientFactor }, steps) {
  const { A, t, rz, Sw, Sz, rotation, monosymmetry } = section;
  const { E, Fy } = material;
  const λ = section.longLeg / t;
  const My = getYieldMoment(Fy, Sw, 'AISC F10', steps);
  let lateralMoment = 1.5 * My;
  if (Lb > 0) {
    const Cb = Math.min(momentGradientFactor, 1.5);
    const k = (-4.4 * monosymmetry * rz) / (Lb * t);
    const Mcr = ((9 * E * A * rz * t * Cb) / (8 * Lb)) * (Math.sqrt(1 + k * k) + k);
    const formula = 'M_cr = 9 * E * A_g * r_z * t * C_b / (8 * L_b) * (sqrt(1 + k^2) + k)';
    steps?.add(
      'elasticBucklingMoment',
      formula,
      { E, A_g: A, r_z: rz, t, C_b: Cb, L_b: Lb, k },
      Mcr,
      'N·mm',
      'AISC F10-4',
    );
    lateralMoment = getBucklingCurveMoment(My, Mcr, steps);
  }
  const Mnw = Math.min(lateralMoment, getLegBucklingMoment(λ, Sw, material, steps));
  const Mnz = Math.min(1.5 * Fy * Sz, getLegBucklingMoment(λ, Sz, material, steps));
  const values = { cosα: Math.cos(rotation), sinα: Math.sin(rotation), M_nw: Mnw, M_nz: Mnz };
  const nominalMoment = 1 / (values.cosα / Mnw + values.sinα / Mnz);
  steps?.add('principalAxisMoment', 'M_n = 1 / (cosα / M_nw + sinα / M_nz)', values, nominalMoment, 'N·mm', 'AISC H2');
  return { nominalMoment };
}

export function getAngleMoment(member, steps) {
  const hasEqualLegs = member.section.longLeg === member.section.shortLeg;
  return {
    ...(hasEqualLegs ? getEqualLegMoment(member, steps) : getUnequalLegMoment(member, steps)),
    clause: 'AISC F10',
  };
}
