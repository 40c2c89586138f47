// The geometry of a castellated or cellular beam, cut from one parent I-section, in any consistent length unit.
// The equations are those of AISC Design Guide 31, Examples 4.1 and 4.2.
import { createOpeningTee } from './tee.js';

/** `criticalTee` carries the Vierendeel and web-post forces; `netTee` is the tee at the centre of an opening. */
function completeBeam(parent, cut, criticalTeeDepth, steps) {
  const { depth, openingHeight } = cut;
  const netTee = createOpeningTee(parent, depth, (depth - openingHeight) / 2);
  const netInertia = 2 * netTee.Ix + (netTee.A * netTee.effectiveDepth ** 2) / 2;
  if (steps) {
    const clause = cut.shape === 'circular' ? 'DG31 4.2' : 'DG31 4.1';
    const { A: A_t, Ix: I_t, depth: d_t, centroid: y_t, effectiveDepth: d_eff } = netTee;
    const areaValues = { b_f: parent.bf, t_f: parent.tf, t_w: parent.tw, d_t };
    steps.add('teeDepth', 'd_t = (d_g - h_o) / 2', { d_g: depth, h_o: openingHeight }, d_t, 'mm', clause);
    steps.add('teeArea', 'A_t = b_f * t_f + (d_t - t_f) * t_w', areaValues, A_t, 'mm²', clause);
    steps.add('teeLeverArm', 'd_eff = d_g - 2 * (d_t - y_t)', { d_g: depth, d_t, y_t }, d_eff, 'mm', clause);
    steps.add('netInertia', 'I_net = 2 * I_t + A_t * d_eff^2 / 2', { I_t, A_t, d_eff }, netInertia, 'mm⁴', clause);
  }
  return {
    ...cut,
    parent,
    netTee,
    criticalTee: createOpeningTee(parent, depth, criticalTeeDepth),
    netInertia,
    grossInertia: netInertia + (parent.tw * openingHeight ** 3) / 12,
  };
}

/** `cutProjection` is the horizontal length of one inclined cut. */
export function createCastellatedBeam(parent, { openingHeight: ho, postWidth: e, cutProjection: b }, steps) {
  const depth = parent.d + ho / 2;
  const spacing = 2 * (e + b);
  steps?.add('expandedDepth', 'd_g = d + h_o / 2', { d: parent.d, h_o: ho }, depth, 'mm', 'DG31 4.1');
  steps?.add('openingSpacing', 'S = 2 * (e + b)', { e, b }, spacing, 'mm', 'DG31 4.1');
  const cut = {
    shape: 'hexagonal',
    depth,
    spacing,
    postWidth: e,
    cutProjection: b,
    cutAngle: (Math.atan2(ho / 2, b) * 180) / Math.PI,
    openingHeight: ho,
    openingWidth: e + 2 * b,
    openingArea: ho * (e + b),
  };
  return completeBeam(parent, cut, (depth - ho) / 2, steps);
}

/** `openingSpacing` must lie between one and two times `openingDiameter`. */
export function createCellularBeam(parent, { openingDiameter: Do, openingSpacing: S }, steps) {
  const e = S - Do;
  const cuttingLoss = (Do - Math.sqrt(Do ** 2 - e ** 2)) / 2;
  const depth = parent.d + Do / 2 - cuttingLoss;
  if (steps) {
    steps.add('postWidth', 'e = S - D_o', { S, D_o: Do }, e, 'mm', 'DG31 4.2');
    steps.add('cuttingLoss', 'Δ = (D_o - sqrt(D_o^2 - e^2)) / 2', { D_o: Do, e }, cuttingLoss, 'mm', 'DG31 4.2');
    const values = { d: parent.d, D_o: Do, Δ: cuttingLoss };
    steps.add('expandedDepth', 'd_g = d + D_o / 2 - Δ', values, depth, 'mm', 'DG31 4.2');
  }
  const cut = {
    shape: 'circular',
    depth,
    spacing: S,
    postWidth: e,
    cuttingLoss,
    openingHeight: Do,
    openingWidth: Do,
    openingArea: (Math.PI * Do ** 2) / 4,
  };
  // The critical section lies 0.225 Do from the centre of the opening.
  return completeBeam(parent, cut, depth / 2 - Do * Math.sqrt(0.5 ** 2 - 0.225 ** 2), steps);
}
