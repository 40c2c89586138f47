// ACI 318-19 development lengths of uncoated deformed bars in normalweight concrete, in mm and MPa.

const MAXIMUM_SMALL_BAR_DIAMETER = 19;

/** Returns ψg. Thai SD50 (490 MPa) takes the factor of Grade 550. */
function getGradeFactor(fy) {
  if (fy <= 420) return 1;
  return fy <= 550 ? 1.15 : 1.3;
}

/** Returns ld of Table 25.4.2.3, which needs a clear spacing of 2db and a cover of db. */
export function getSimplifiedTensionLength({ db, fc, fy, ψt = 1 }, steps) {
  const k = db <= MAXIMUM_SMALL_BAR_DIAMETER ? 2.1 : 1.7;
  const ψg = getGradeFactor(fy);
  const length = Math.max(300, (fy * ψt * ψg * db) / (k * Math.sqrt(fc)));
  if (steps) {
    const values = { f_y: fy, ψ_t: ψt, ψ_g: ψg, d_b: db, k, "f'_c": fc };
    const formula = "l_d = max(300, f_y * ψ_t * ψ_g * d_b / (k * sqrt(f'_c)))";
    steps.add('straightLength', formula, values, length, 'mm', 'ACI 25.4.2');
  }
  return length;
}

/** Returns ld of 25.4.2.4 without transverse bars. `cb` is the lesser of the centre cover and half the spacing. */
export function getGeneralTensionLength({ db, fc, fy, cb, ψt = 1 }, steps) {
  const ψs = db <= MAXIMUM_SMALL_BAR_DIAMETER ? 0.8 : 1;
  const ψg = getGradeFactor(fy);
  const length = Math.max(300, (fy * ψt * ψs * ψg * db) / (1.1 * Math.sqrt(fc) * Math.min(2.5, cb / db)));
  if (steps) {
    const values = { f_y: fy, ψ_t: ψt, ψ_s: ψs, ψ_g: ψg, d_b: db, c_b: cb, "f'_c": fc };
    const formula = "l_d = max(300, f_y * ψ_t * ψ_s * ψ_g * d_b / (1.1 * sqrt(f'_c) * min(2.5, c_b / d_b)))";
    steps.add('straightLength', formula, values, length, 'mm', 'ACI 25.4.2');
  }
  return length;
}

/** Returns ψr and ψo of Table 25.4.3.2 for hooks without confining ties. */
export function getHookFactors({ db, spacing, sideCover }) {
  return { ψr: spacing >= 6 * db ? 1 : 1.6, ψo: sideCover >= 6 * db ? 1 : 1.25 };
}

/** Returns ldh of 25.4.3.1. */
export function getHookLength({ db, fc, fy, ψr, ψo }, steps) {
  const ψc = Math.min(1, fc / 105 + 0.6);
  const length = Math.max(150, 8 * db, (fy * ψr * ψo * ψc * db ** 1.5) / (23 * Math.sqrt(fc)));
  if (steps) {
    const values = { f_y: fy, ψ_r: ψr, ψ_o: ψo, ψ_c: ψc, d_b: db, "f'_c": fc };
    const formula = "l_dh = max(150, 8 * d_b, f_y * ψ_r * ψ_o * ψ_c * d_b^1.5 / (23 * sqrt(f'_c)))";
    steps.add('hookLength', formula, values, length, 'mm', 'ACI 25.4.3');
  }
  return length;
}

/** Returns ldc of 25.4.9.2. */
export function getCompressionLength({ db, fc, fy }, steps) {
  const length = Math.max(200, (0.24 * fy * db) / Math.sqrt(fc), 0.043 * fy * db);
  if (steps) {
    const formula = "l_dc = max(200, 0.24 * f_y * d_b / sqrt(f'_c), 0.043 * f_y * d_b)";
    steps.add('compressionLength', formula, { f_y: fy, d_b: db, "f'_c": fc }, length, 'mm', 'ACI 25.4.9');
  }
  return length;
}
