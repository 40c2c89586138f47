// AS/NZS 4600 D1.1 and D2.1: elastic global buckling of a section that is symmetric about its x axis.
//
// `member` is `{ section, material, lengthX, lengthY, lengthZ }`, with effective lengths.

/** The largest distance in mm between the welds or bolts that join a pair of channels. */
export const PAIR_CONNECTOR_SPACING = 300;

/** Returns the slenderness about y, which clause 4.1.2 raises for the slip between paired channels. */
export function getMinorSlenderness({ section, lengthY }, steps) {
  const { ry, singleChannelRy } = section;
  if (!singleChannelRy) {
    steps?.add('slendernessY', 'λ_y = l_ey / r_y', { l_ey: lengthY, r_y: ry }, lengthY / ry, '', 'AS/NZS D1.1');
    return lengthY / ry;
  }
  const slenderness = Math.hypot(lengthY / ry, PAIR_CONNECTOR_SPACING / singleChannelRy);
  const values = steps && { l_ey: lengthY, r_y: ry, s: PAIR_CONNECTOR_SPACING, r_1: singleChannelRy };
  const formula = 'λ_y = sqrt((l_ey / r_y)^2 + (s / r_1)^2)';
  steps?.add('modifiedSlenderness', formula, values, slenderness, '', 'AS/NZS 4.1.2');
  return slenderness;
}

function getMajorAxisStress({ section: { rx }, material: { E }, lengthX }, steps) {
  const fox = (Math.PI ** 2 * E) / (lengthX / rx) ** 2;
  const formula = 'f_ox = pi^2 * E / (l_ex / r_x)^2';
  steps?.add('majorAxisBucklingStress', formula, { E, l_ex: lengthX, r_x: rx }, fox, 'MPa', 'AS/NZS D1.1');
  return fox;
}

function getMinorAxisStress(member, steps) {
  const { E } = member.material;
  const slenderness = getMinorSlenderness(member, steps);
  const foy = (Math.PI ** 2 * E) / slenderness ** 2;
  const formula = 'f_oy = pi^2 * E / λ_y^2';
  steps?.add('minorAxisBucklingStress', formula, { E, λ_y: slenderness }, foy, 'MPa', 'AS/NZS D1.1');
  return foy;
}

function getTorsionalStress({ section, material: { E, G }, lengthZ }, steps) {
  const { A, rx, ry, xo, J, Cw } = section;
  const ro = Math.hypot(rx, ry, xo);
  const foz = (G * J + (Math.PI ** 2 * E * Cw) / lengthZ ** 2) / (A * ro ** 2);
  const formula = 'f_oz = (G * J + pi^2 * E * I_w / l_ez^2) / (A * r_o^2)';
  const values = steps && { G, J, E, I_w: Cw, l_ez: lengthZ, A, r_o: ro };
  steps?.add('torsionalBucklingStress', formula, values, foz, 'MPa', 'AS/NZS D1.1');
  return { ro, foz };
}

/** Returns the elastic stress of each mode in compression, and the least buckling `load`. */
export function getColumnBuckling(member, steps) {
  const { A, xo } = member.section;
  const fox = getMajorAxisStress(member, steps);
  const foy = getMinorAxisStress(member, steps);
  const { ro, foz } = getTorsionalStress(member, steps);
  const β = 1 - (xo / ro) ** 2;
  const foxz = (fox + foz - Math.sqrt((fox + foz) ** 2 - 4 * β * fox * foz)) / (2 * β);
  const load = A * Math.min(foy, foxz);
  if (steps) {
    const formula = 'f_oxz = (f_ox + f_oz - sqrt((f_ox + f_oz)^2 - 4 * β * f_ox * f_oz)) / (2 * β)';
    steps.add('flexuralTorsionalStress', formula, { f_ox: fox, f_oz: foz, β }, foxz, 'MPa', 'AS/NZS D1.1');
    const values = { A, f_oy: foy, f_oxz: foxz };
    steps.add('globalBucklingLoad', 'N_oc = A * min(f_oy, f_oxz)', values, load, 'N', 'AS/NZS D1.1');
  }
  return { fox, foy, foz, foxz, load };
}

/** Returns the elastic lateral-torsional buckling `moment` about x under uniform moment, and its stresses. */
export function getMajorAxisBuckling(member, steps) {
  const { A } = member.section;
  const foy = getMinorAxisStress(member, steps);
  const { ro, foz } = getTorsionalStress(member, steps);
  const moment = A * ro * Math.sqrt(foy * foz);
  const values = steps && { A, r_o: ro, f_oy: foy, f_oz: foz };
  steps?.add('globalBucklingMoment', 'M_o = A * r_o * sqrt(f_oy * f_oz)', values, moment, 'N·mm', 'AS/NZS D2.1');
  return { foy, foz, moment };
}

/** Returns the elastic buckling moment about y for the weaker sign, which puts the lips in compression. */
export function getMinorAxisBucklingMoment(member, steps) {
  const { A, j } = member.section;
  const fox = getMajorAxisStress(member, steps);
  const { ro, foz } = getTorsionalStress(member, steps);
  const moment = A * fox * (Math.sqrt(j * j + (ro * ro * foz) / fox) - j);
  const formula = 'M_o = A * f_ox * (sqrt(j^2 + r_o^2 * f_oz / f_ox) - j)';
  const values = steps && { A, f_ox: fox, j, r_o: ro, f_oz: foz };
  steps?.add('globalBucklingMoment', formula, values, moment, 'N·mm', 'AS/NZS D2.1');
  return moment;
}
