// Elastic local buckling of a lipped channel, by the two-plate interaction coefficients of the AISI Direct Strength
// Method Design Guide, chapter 9. They hold for a lip shorter than 0.6 of the flange.
import { getCenterlineLengths } from '../../sections/lippedChannels.js';

function getBucklingCoefficients(channel, action) {
  const { bw, bf, dl } = getCenterlineLengths(channel);
  const lipRatio = dl / bf;
  const ξ = action === 'bending' ? dl / (channel.depth / 2) : 0;
  const flangeLip = 4 + (3.95 - 1.59 * ξ) * lipRatio + (8.55 * ξ - 11.07) * lipRatio ** 2;
  if (action === 'bending') return { flangeLip, flangeWeb: 1.125 * Math.min(4, 24 * (bf / bw) ** 2) };
  const flangeWeb = bw >= bf ? 4 * (bf / bw) ** 2 * (2 - (bf / bw) ** 0.4) : 4 * (2 - (bw / bf) ** 0.2);
  return { flangeLip, flangeWeb };
}

/** Returns the local buckling `stress` and the stress of its flange-lip mode. `action` is compression or bending. */
export function getLocalBuckling(channel, { E, poissonRatio: ν }, action, steps) {
  const { t } = channel;
  const { bf } = getCenterlineLengths(channel);
  const { flangeLip, flangeWeb } = getBucklingCoefficients(channel, action);
  const plateStress = (Math.PI ** 2 * E * (t / bf) ** 2) / (12 * (1 - ν ** 2));
  const stress = Math.min(flangeLip, flangeWeb) * plateStress;
  const formula = 'f_ol = min(k_lip, k_web) * pi^2 * E * (t / b_f)^2 / (12 * (1 - ν^2))';
  const values = steps && { k_lip: flangeLip, k_web: flangeWeb, E, t, b_f: bf, ν };
  steps?.add('localBucklingStress', formula, values, stress, 'MPa', 'AS/NZS 7.2');
  return { stress, flangeLipStress: flangeLip * plateStress };
}
