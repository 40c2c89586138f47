// Elastic distortional buckling of a lipped channel. `action` is compression or bending.
import { getCenterlineLengths } from '../../sections/lippedChannels.js';

/** Returns the properties of one flange with its lip. `x` and `y` locate their centroid from the web junction. */
function computeFlangeProperties(channel) {
  const { t } = channel;
  const { bw, bf, dl } = getCenterlineLengths(channel);
  const x = (bf * bf + 2 * bf * dl) / (2 * (bf + dl));
  const y = (dl * dl) / (2 * (bf + dl));
  return {
    t,
    bw,
    bf,
    dl,
    x,
    y,
    A: (bf + dl) * t,
    J: (t ** 3 * (bf + dl)) / 3,
    Ix: (bf * t ** 3 + t * dl ** 3) / 12 + bf * t * y * y + dl * t * (dl / 2 - y) ** 2,
    Iy: (t * bf ** 3 + dl * t ** 3) / 12 + dl * t * (bf - x) ** 2 + bf * t * (x - bf / 2) ** 2,
    Ixy: bf * t * (x - bf / 2) * y + dl * t * (dl / 2 - y) * (bf - x),
  };
}

function solveFlangeStress({ bf, x, y, A, J, Ix, Iy, Ixy }, E, λ, kφ) {
  const β1 = x * x + (Ix + Iy) / A;
  const η = (Math.PI / λ) ** 2;
  const α1 = (η / β1) * (Ix * bf * bf + 0.039 * J * λ * λ) + kφ / (β1 * η * E);
  const α2 = η * (Iy + (2 * y * bf * Ixy) / β1);
  const α3 = η * (α1 * Iy - (η * Ixy * Ixy * bf * bf) / β1);
  return { α1, α2, α3, stress: (E / (2 * A)) * (α1 + α2 - Math.sqrt((α1 + α2) ** 2 - 4 * α3)) };
}

/** AS/NZS 4600 Appendix D (Lau and Hancock). A negative web stiffness is kept, which gives the lower stress. */
export function getAppendixDBuckling(channel, { E }, action, steps) {
  const flange = computeFlangeProperties(channel);
  const { t, bw, bf, A, Ix } = flange;
  const isBending = action === 'bending';
  const n = isBending ? 2 : 1;
  const λ = 4.8 * ((Ix * bf * bf * bw) / (n * t ** 3)) ** 0.25;
  const unrestrainedStress = solveFlangeStress(flange, E, λ, 0).stress;
  const webTerm = isBending
    ? (bw ** 4 * λ * λ) / (12.56 * λ ** 4 + 2.192 * bw ** 4 + 13.39 * λ * λ * bw * bw)
    : ((bw * bw * λ) / (bw * bw + λ * λ)) ** 2;
  const webFactor = 1 - (1.11 * unrestrainedStress * webTerm) / (E * t * t);
  const kφ = (n * E * t ** 3 * webFactor) / (5.46 * (bw + 0.06 * λ));
  const { α1, α2, α3, stress } = solveFlangeStress(flange, E, λ, kφ);
  if (steps) {
    const clause = isBending ? 'AS/NZS D2.2' : 'AS/NZS D1.2';
    const wavelength = 'λ = 4.8 * (I_x * b_f^2 * b_w / (n * t^3))^0.25';
    steps.add('distortionalHalfWavelength', wavelength, { I_x: Ix, b_f: bf, b_w: bw, n, t }, λ, 'mm', clause);
    const stiffness = 'k_φ = n * E * t^3 * c_w / (5.46 * (b_w + 0.06 * λ))';
    steps.add('webRotationalStiffness', stiffness, { n, E, t, c_w: webFactor, b_w: bw, λ }, kφ, 'N', clause);
    const formula = 'f_D = E / (2 * A_f) * (α_1 + α_2 - sqrt((α_1 + α_2)^2 - 4 * α_3))';
    const values = { E, A_f: A, α_1: α1, α_2: α2, α_3: α3 };
    steps.add('appendixDStress', formula, values, stress, 'MPa', clause);
  }
  return { halfWavelength: λ, webStiffness: kφ, stress };
}

/** Returns the critical `halfWavelength` and the web's `elastic` and `geometric` rotational stiffnesses. */
function getSchaferWebTerms({ t, bw }, warpingConstant, { E, poissonRatio: ν }, action) {
  const { PI } = Math;
  const flangeTerm = (PI ** 4 * bw * (1 - ν * ν) * warpingConstant) / t ** 3;
  const plateRigidity = (E * t ** 3) / (12 * (1 - ν * ν));
  if (action === 'compression') {
    const halfWavelength = (6 * flangeTerm) ** 0.25;
    const geometric = ((PI / halfWavelength) ** 2 * t * bw ** 3) / 60;
    return { halfWavelength, elastic: (2 * plateRigidity) / bw, geometric };
  }
  const halfWavelength = (4 * flangeTerm + (PI * bw) ** 4 / 720) ** 0.25;
  const p = PI / halfWavelength;
  const r = halfWavelength / bw;
  const shapeTerm =
    (16800 * r * r + 448 * PI ** 2 + (50 * PI ** 4) / (r * r)) / (PI ** 4 + 28 * (PI * r) ** 2 + 420 * r ** 4);
  return {
    halfWavelength,
    elastic: plateRigidity * (3 / bw + (19 * bw * p * p) / 60 + (bw ** 3 * p ** 4) / 240),
    geometric: (bw * t * PI ** 2 * shapeTerm) / 13440,
  };
}

/** The closed form of AISI S100 (Schafer). */
export function getSchaferBuckling(channel, material, action) {
  const { E, poissonRatio } = material;
  const flange = computeFlangeProperties(channel);
  const { t, bf, dl, x, y, A, J, Ix, Ixy } = flange;
  const Iy = flange.Iy - (dl * t ** 3) / 12;
  const warpingConstant = bf * bf * (Ix - (Ixy * Ixy) / Iy);
  const web = getSchaferWebTerms(flange, warpingConstant, material, action);
  const p = Math.PI / web.halfWavelength;
  const q = (bf * Ixy) / Iy;
  const elastic = p ** 4 * E * warpingConstant + (p * p * E * J) / (2 * (1 + poissonRatio));
  const geometric = p * p * (A * ((q + y) ** 2 + x * x) + Ix + Iy);
  return { halfWavelength: web.halfWavelength, stress: (elastic + web.elastic) / (geometric + web.geometric) };
}

/** Returns the lesser of both closed forms, because each exceeds the finite strip stress for some proportions. */
export function getDistortionalStress(channel, material, action, steps) {
  const appendixStress = getAppendixDBuckling(channel, material, action, steps).stress;
  const schaferStress = getSchaferBuckling(channel, material, action).stress;
  const stress = Math.min(appendixStress, schaferStress);
  const values = steps && { f_D: appendixStress, f_AISI: schaferStress };
  steps?.add('distortionalBucklingStress', 'f_od = min(f_D, f_AISI)', values, stress, 'MPa', 'AS/NZS 7.2');
  return stress;
}
