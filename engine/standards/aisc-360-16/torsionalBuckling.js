// AISC 360-16 E4: elastic torsional and flexural-torsional buckling.

export function getEulerStress(E, slenderness) {
  return (Math.PI ** 2 * E) / slenderness ** 2;
}

function getDoublySymmetricStress({ section, material, lengthZ }, steps) {
  const { Cw, J, Ix, Iy } = section;
  const { E, G } = material;
  const Fez = ((Math.PI ** 2 * E * Cw) / lengthZ ** 2 + G * J) / (Ix + Iy);
  const formula = 'F_ez = (pi^2 * E * C_w / L_cz^2 + G * J) / (I_x + I_y)';
  const values = steps && { E, C_w: Cw, L_cz: lengthZ, G, J, I_x: Ix, I_y: Iy };
  steps?.add('torsionalBucklingStress', formula, values, Fez, 'MPa', 'AISC E4-2');
  return { torsionalBucklingStress: Fez, governingStress: Fez };
}

/** `slenderness` is taken about the axis of symmetry. A double angle has no `Cw`, as E4 permits. */
function getSinglySymmetricStress({ section, material, lengthZ }, slenderness, steps) {
  const { A, J, Cw = 0, ro, flexuralConstantH: H } = section;
  const { E, G } = material;
  const Fes = getEulerStress(E, slenderness);
  const Fez = ((Math.PI ** 2 * E * Cw) / lengthZ ** 2 + G * J) / (A * ro ** 2);
  const Feft = ((Fes + Fez) / (2 * H)) * (1 - Math.sqrt(1 - (4 * Fes * Fez * H) / (Fes + Fez) ** 2));
  if (steps) {
    steps.add('symmetryAxisBucklingStress', 'F_es = pi^2 * E / λ^2', { E, λ: slenderness }, Fes, 'MPa', 'AISC E4');
    const torsion = 'F_ez = (pi^2 * E * C_w / L_cz^2 + G * J) / (A_g * r_o^2)';
    const torsionValues = { E, C_w: Cw, L_cz: lengthZ, G, J, A_g: A, r_o: ro };
    steps.add('torsionalBucklingStress', torsion, torsionValues, Fez, 'MPa', 'AISC E4-7');
    const combined = 'F_eft = (F_es + F_ez) / (2 * H) * (1 - sqrt(1 - 4 * F_es * F_ez * H / (F_es + F_ez)^2))';
    steps.add('flexuralTorsionalStress', combined, { F_es: Fes, F_ez: Fez, H }, Feft, 'MPa', 'AISC E4-3');
  }
  return { torsionalBucklingStress: Fez, flexuralTorsionalBucklingStress: Feft, governingStress: Feft };
}

/** Returns the lowest root of the cubic E4-4, by bisection below the least uncoupled stress. */
function getAngleStress({ section, material, lengthX, lengthY }, steps) {
  const { A, J, rw, rz, wo, zo } = section;
  const length = Math.max(lengthX, lengthY);
  const roSquared = wo ** 2 + zo ** 2 + rw ** 2 + rz ** 2;
  const Few = getEulerStress(material.E, length / rw);
  const Fez = getEulerStress(material.E, length / rz);
  const Fet = (material.G * J) / (A * roSquared);
  let lower = 0;
  let upper = Math.min(Few, Fez, Fet);
  while (upper - lower > 1e-9 * upper) {
    const F = (lower + upper) / 2;
    const residual =
      (F - Few) * (F - Fez) * (F - Fet) - (F * F * ((F - Fez) * wo ** 2 + (F - Few) * zo ** 2)) / roSquared;
    if (residual < 0) lower = F;
    else upper = F;
  }
  steps?.add('flexuralTorsionalStress', 'F_eft', {}, lower, 'MPa', 'AISC E4-4');
  return { flexuralTorsionalBucklingStress: lower, governingStress: lower };
}

/** Returns the elastic stresses of the torsional modes, or null for a section that E4 does not cover. */
export function getTorsionalBuckling(member, { slendernessX, slendernessY }, steps) {
  const { section, material } = member;
  switch (section.shape) {
    case 'I':
    case 'weldedI':
      return getDoublySymmetricStress(member, steps);
    case 'channel':
      return getSinglySymmetricStress(member, slendernessX, steps);
    case 'doubleAngle':
      return getSinglySymmetricStress(member, slendernessY, steps);
    case 'angle':
      return section.longLeg / section.t > 0.71 * Math.sqrt(material.E / material.Fy)
        ? getAngleStress(member, steps)
        : null;
    default:
      return null;
  }
}
