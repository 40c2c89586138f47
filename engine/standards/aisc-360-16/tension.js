// AISC 360-16 chapter D, for welded end connections.

/** Returns the eccentricity x̄ of Table D3.1 for a section that is welded to one gusset plate. */
function getConnectionEccentricity(section) {
  switch (section.shape) {
    case 'rectangularHss':
      return (section.width ** 2 + 2 * section.width * section.depth) / (4 * (section.width + section.depth));
    case 'roundHss':
      return section.outsideDiameter / Math.PI;
    case 'doubleAngle':
      return section.singleAngleCentroidX;
    case 'I':
      // Each half of the section, split along the web, is connected through the web.
      return section.Zy / section.A;
    default:
      return section.centroidX;
  }
}

function getShearLagFactor(section, weldLength, steps) {
  const hollowDepth = { rectangularHss: section.depth, roundHss: section.outsideDiameter }[section.shape];
  const isOutsideTable = weldLength < hollowDepth;
  if (isOutsideTable || (section.shape === 'roundHss' && weldLength >= 1.3 * hollowDepth)) {
    const U = isOutsideTable ? 0 : 1;
    steps?.add('shearLagFactor', 'U', {}, U, '', 'AISC D3');
    return U;
  }
  const x = getConnectionEccentricity(section);
  const U = Math.max(0, 1 - x / weldLength);
  steps?.add('shearLagFactor', 'U = max(0, 1 - x / l)', { x, l: weldLength }, U, '', 'AISC D3');
  return U;
}

function getNetArea({ shape, A, t }, slotWidth, steps) {
  if (shape !== 'rectangularHss' && shape !== 'roundHss') return A;
  const netArea = A - 2 * slotWidth * t;
  steps?.add('netArea', 'A_n = A_g - 2 * w * t', { A_g: A, w: slotWidth, t }, netArea, 'mm²', 'AISC D3');
  return netArea;
}

/**
 * Returns the design tensile strength. `gusset` is `{ weldLength, slotWidth }` for an end that is welded to a gusset
 * plate, in a slot if the section is hollow. It is undefined when every element of the section is connected.
 * A slot weld shorter than the section depth is outside Table D3.1 and gives zero strength.
 */
export function getTensileStrength({ section, material, gusset }, steps) {
  const { Fy, Fu } = material;
  const yielding = 0.9 * Fy * section.A;
  steps?.add('tensileYielding', 'φP_y = 0.9 * F_y * A_g', { F_y: Fy, A_g: section.A }, yielding, 'N', 'AISC D2-1');

  const netArea = gusset ? getNetArea(section, gusset.slotWidth, steps) : section.A;
  const U = gusset ? getShearLagFactor(section, gusset.weldLength, steps) : 1;
  const rupture = 0.75 * Fu * U * netArea;
  steps?.add('tensileRupture', 'φP_r = 0.75 * F_u * U * A_n', { F_u: Fu, U, A_n: netArea }, rupture, 'N', 'AISC D2-2');

  const designStrength = Math.min(yielding, rupture);
  const values = steps && { φP_y: yielding, φP_r: rupture };
  steps?.add('designTensileStrength', 'φP_n = min(φP_y, φP_r)', values, designStrength, 'N', 'AISC D2');
  return {
    netArea,
    shearLagFactor: U,
    yieldingDesignStrength: yielding,
    ruptureDesignStrength: rupture,
    designStrength,
  };
}
