// AISC 360-16 chapter G: shear along the section depth, without stiffeners.

/** Returns Cv1 of G2.1(b), which includes post-buckling strength. */
function getWebShearCoefficient(λ, kv, { E, Fy }, steps) {
  const Cv = Math.min(1, (1.1 * Math.sqrt((kv * E) / Fy)) / λ);
  const formula = 'C_v = min(1, 1.1 * sqrt(k_v * E / F_y) / λ)';
  steps?.add('shearCoefficient', formula, { k_v: kv, E, F_y: Fy, λ }, Cv, '', 'AISC G2');
  return Cv;
}

/** Returns Cv2 of G2.2. */
export function getShearBucklingCoefficient(λ, kv, material, steps) {
  const { E, Fy } = material;
  if (λ <= 1.37 * Math.sqrt((kv * E) / Fy)) return getWebShearCoefficient(λ, kv, material, steps);
  const Cv = (1.51 * kv * E) / (λ ** 2 * Fy);
  steps?.add(
    'shearCoefficient',
    'C_v = 1.51 * k_v * E / (λ^2 * F_y)',
    { k_v: kv, E, F_y: Fy, λ },
    Cv,
    '',
    'AISC G2-11',
  );
  return Cv;
}

function describeWeb(section, material, steps) {
  const { shape, webSlenderness: λ, t } = section;
  if (shape === 'rectangularHss') {
    return { φ: 0.9, Aw: 2 * λ * t * t, Cv: getShearBucklingCoefficient(λ, 5, material, steps), clause: 'AISC G4' };
  }
  if (shape === 'angle' || shape === 'doubleAngle') {
    const Cv = getShearBucklingCoefficient(section.longLeg / t, 1.2, material, steps);
    return { φ: 0.9, Aw: (shape === 'angle' ? 1 : 2) * section.longLeg * t, Cv, clause: 'AISC G3' };
  }
  const isStockyRolledWeb = shape === 'I' && λ <= 2.24 * Math.sqrt(material.E / material.Fy);
  const Cv = getWebShearCoefficient(λ, 5.34, material, steps);
  return { φ: isStockyRolledWeb ? 1 : 0.9, Aw: section.d * section.tw, Cv, clause: 'AISC G2' };
}

function getPipeShearStrength({ A, outsideDiameter: D, diameterThicknessRatio: λ }, { E, Fy }, Lv, steps) {
  const bucklingStress = Math.max((1.6 * E) / (Math.sqrt(Lv / D) * λ ** 1.25), (0.78 * E) / λ ** 1.5);
  const Fcr = Math.min(0.6 * Fy, bucklingStress);
  const designStrength = (0.9 * Fcr * A) / 2;
  if (steps) {
    const formula = 'F_cr = min(0.6 * F_y, max(1.6 * E / (sqrt(L_v / D) * λ^1.25), 0.78 * E / λ^1.5))';
    steps.add('criticalStress', formula, { F_y: Fy, E, L_v: Lv, D, λ }, Fcr, 'MPa', 'AISC G5-2');
    steps.add(
      'designShearStrength',
      'φV_n = 0.9 * F_cr * A_g / 2',
      { F_cr: Fcr, A_g: A },
      designStrength,
      'N',
      'AISC G5-1',
    );
  }
  return { resistanceFactor: 0.9, shearCoefficient: Fcr / (0.6 * Fy), designStrength, clause: 'AISC G5' };
}

/** `shearSpan` is the distance from maximum to zero shear; only pipes use it. */
export function getShearStrength({ section, material, shearSpan }, steps) {
  if (section.shape === 'roundHss') return getPipeShearStrength(section, material, shearSpan, steps);
  const { φ, Aw, Cv, clause } = describeWeb(section, material, steps);
  const designStrength = φ * 0.6 * material.Fy * Aw * Cv;
  const values = steps && { φ, F_y: material.Fy, A_w: Aw, C_v: Cv };
  steps?.add('designShearStrength', 'φV_n = φ * 0.6 * F_y * A_w * C_v', values, designStrength, 'N', clause);
  return { resistanceFactor: φ, shearCoefficient: Cv, designStrength, clause };
}
