// Punching around the column, in N, mm and MPa. A slab is the concrete of one footing: see `createSlab`.
import { getMomentTransferFactor, getSizeEffectFactor, getTwoWayStrength } from '../../standards/aci-318-19/shear.js';
import { MM_PER_M, N_PER_KN, NMM_PER_KNM } from '../../utils/numbers.js';

/** Returns the sides of the perimeter at d/2, cut to the footing, and its length without the sides that lie outside. */
function getPerimeter({ size, column }, d) {
  const x = Math.min(size.x, column.x + d);
  const y = Math.min(size.y, column.y + d);
  const b0 = (x < size.x ? 2 * y : 0) + (y < size.y ? 2 * x : 0);
  return { x, y, b0, isClosed: x < size.x && y < size.y };
}

function recordTransferStress(axisName, b1, b2, d, moment, steps) {
  if (moment === 0) return 0;
  const stress = moment * getMomentTransferFactor(b1, b2, d, steps);
  const [γv, Jc] = steps.items.slice(-2).map((step) => step.value);
  const values = { γ_v: γv, M_u: moment, b_1: b1, J_c: Jc };
  steps.add('transferStress', `v_${axisName} = γ_v * M_u * b_1 / (2 * J_c)`, values, stress, 'MPa', 'ACI 8.4.4.2');
  return stress;
}

function recordStressSteps({ x, y, b0 }, d, { shear, momentX, momentY, stress }, steps) {
  steps.add('effectiveDepth', 'd', {}, d, 'mm', 'ACI 22.6.5.2');
  steps.add('criticalPerimeter', 'b_0', {}, b0, 'mm', 'ACI 22.6.5.2');
  steps.add('punchingForce', 'V_u', {}, shear, 'N', 'ACI 22.6.5.2');
  const stressX = recordTransferStress('x', x, y, d, momentX, steps);
  const stressY = recordTransferStress('y', y, x, d, momentY, steps);
  const values = { V_u: shear, b_0: b0, d, v_x: stressX, v_y: stressY };
  steps.add('punchingStress', 'v_u = V_u / (b_0 * d) + v_x + v_y', values, stress, 'MPa', 'ACI 8.4.4.2');
}

/**
 * Returns the governing punching `stress`, its `shear` and `combination`, the design `strength` and the largest
 * `directStress`, for the mean effective depth `d`. A perimeter that is open on two sides acts as a beam, whose moment
 * the one-way checks cover. One that lies wholly outside the footing carries no stress.
 */
export function analyzePunching(slab, d, steps) {
  const { column, statics, loads, materials } = slab;
  const perimeter = getPerimeter(slab, d);
  const { x, y, isClosed } = perimeter;
  const b0 = perimeter.b0 || 2 * (x + y);
  const factorX = isClosed ? getMomentTransferFactor(x, y, d) : 0;
  const factorY = isClosed ? getMomentTransferFactor(y, x, d) : 0;
  const shears = statics.getPunchingShears({ x: x / MM_PER_M, y: y / MM_PER_M });
  let governing = { stress: -1 };
  let directStress = 0;
  shears.forEach((signedShear, index) => {
    const load = loads[index];
    const shear = perimeter.b0 > 0 ? Math.abs(signedShear) * N_PER_KN : 0;
    const momentX = isClosed ? Math.abs(load.columnMomentX) * NMM_PER_KNM : 0;
    const momentY = isClosed ? Math.abs(load.columnMomentY) * NMM_PER_KNM : 0;
    const stress = shear / (b0 * d) + (momentX * factorX + momentY * factorY);
    directStress = Math.max(directStress, shear / (b0 * d));
    if (stress > governing.stress) governing = { stress, shear, momentX, momentY, combination: load.id };
  });
  if (steps) recordStressSteps({ x, y, b0 }, d, governing, steps);
  const αs = isClosed ? 40 : 20;
  const β = Math.max(column.x, column.y) / Math.min(column.x, column.y);
  const λs = getSizeEffectFactor(d, !slab.cap, steps);
  const strength = getTwoWayStrength({ b0, d, β, αs, fc: materials.fc, λs }, steps);
  const { stress, shear, combination } = governing;
  return { stress, shear, combination, strength, directStress, b0, αs, λs, isClosed };
}
