// AISC 360-16 F2 to F6: doubly symmetric I-sections and channels.
import { getFlangeBucklingCoefficient } from './effectiveArea.js';

/** Returns the parameters that let F2, F4 and F5 share one lateral-torsional buckling curve. */
export function classifyWeb(section, { E, Fy }, steps) {
  const { Zx, Sx, Iy, Cw, J, ho, bf, tf, tw, webSlenderness: λ } = section;
  const rootRatio = Math.sqrt(E / Fy);
  const compactLimit = 3.76 * rootRatio;
  const slenderLimit = 5.7 * rootRatio;
  if (λ <= compactLimit) {
    const c = section.shape === 'channel' ? (ho / 2) * Math.sqrt(Iy / Cw) : 1;
    steps?.add('plasticMoment', 'M_p = F_y * Z_x', { F_y: Fy, Z_x: Zx }, Fy * Zx, 'N·mm', 'AISC F2-1');
    const Lp = 1.76 * section.ry * rootRatio;
    steps?.add(
      'limitingLengthLp',
      'L_p = 1.76 * r_y * sqrt(E / F_y)',
      { r_y: section.ry, E, F_y: Fy },
      Lp,
      'mm',
      'AISC F2-5',
    );
    return { clause: 'AISC F2', Mp: Fy * Zx, Lp, rt: section.rts, torsionRatio: (J * c) / (Sx * ho), Rpc: 1, Rpg: 1 };
  }

  const aw = (λ * tw * tw) / (bf * tf);
  const rt = bf / Math.sqrt(12 * (1 + aw / 6));
  const Lp = 1.1 * rt * rootRatio;
  const isSlender = λ > slenderLimit;
  const shapeFactor = Math.min(Zx / Sx, 1.6);
  const Rpc = isSlender ? 1 : shapeFactor - ((shapeFactor - 1) * (λ - compactLimit)) / (slenderLimit - compactLimit);
  const limitedAw = Math.min(aw, 10);
  const Rpg = isSlender ? 1 - (limitedAw / (1200 + 300 * limitedAw)) * (λ - slenderLimit) : 1;
  const Mp = Rpc * Fy * Sx;
  if (steps) {
    if (isSlender) {
      const formula = 'R_pg = 1 - a_w / (1200 + 300 * a_w) * (λ - λ_r)';
      steps.add('bendingReductionFactor', formula, { a_w: limitedAw, λ, λ_r: slenderLimit }, Rpg, '', 'AISC F5-6');
    } else {
      const values = { k: shapeFactor, λ, λ_p: compactLimit, λ_r: slenderLimit };
      steps.add(
        'webPlastificationFactor',
        'R_pc = k - (k - 1) * (λ - λ_p) / (λ_r - λ_p)',
        values,
        Rpc,
        '',
        'AISC F4-9b',
      );
    }
    steps.add('flangeYieldMoment', 'M_p = R_pc * F_y * S_x', { R_pc: Rpc, F_y: Fy, S_x: Sx }, Mp, 'N·mm', 'AISC F4-1');
    steps.add('limitingLengthLp', 'L_p = 1.1 * r_t * sqrt(E / F_y)', { r_t: rt, E, F_y: Fy }, Lp, 'mm', 'AISC F4-7');
  }
  return {
    clause: isSlender ? 'AISC F5' : 'AISC F4',
    Mp,
    Lp,
    rt,
    torsionRatio: isSlender ? 0 : J / (Sx * ho),
    Rpc,
    Rpg,
  };
}

/** Returns the moment on the straight line from Mp at `Lp` to 0.7 Fy Sx at `Lr`, times Cb. */
export function getInelasticBucklingMoment({ Cb, Mp, Fy, Sx, Lb, Lp, Lr }, clause, steps) {
  const Mn = Cb * (Mp - ((Mp - 0.7 * Fy * Sx) * (Lb - Lp)) / (Lr - Lp));
  const formula = 'M_n = C_b * (M_p - (M_p - 0.7 * F_y * S_x) * (L_b - L_p) / (L_r - L_p))';
  const values = steps && { C_b: Cb, M_p: Mp, F_y: Fy, S_x: Sx, L_b: Lb, L_p: Lp, L_r: Lr };
  steps?.add('lateralTorsionalBuckling', formula, values, Mn, 'N·mm', clause);
  return Mn;
}

function getLateralTorsionalBuckling({ section, material, unbracedLength: Lb, momentGradientFactor: Cb }, web, steps) {
  const { E, Fy } = material;
  const { Sx } = section;
  const { Mp, Lp, rt, torsionRatio: j, clause } = web;
  const strainRatio = (0.7 * Fy) / E;
  const Lr = ((1.95 * rt) / strainRatio) * Math.sqrt(j + Math.sqrt(j * j + 6.76 * strainRatio ** 2));
  if (Lb <= Lp) return { Lr, Mn: Mp };
  if (steps) {
    const formula = 'L_r = 1.95 * r_t * E / (0.7 * F_y) * sqrt(j + sqrt(j^2 + 6.76 * (0.7 * F_y / E)^2))';
    steps.add('torsionRatio', 'j', {}, j, '', clause);
    steps.add('limitingLengthLr', formula, { r_t: rt, E, F_y: Fy, j }, Lr, 'mm', clause);
  }
  if (Lb <= Lr) return { Lr, Mn: getInelasticBucklingMoment({ Cb, Mp, Fy, Sx, Lb, Lp, Lr }, clause, steps) };
  const Mn = ((Cb * Math.PI ** 2 * E) / (Lb / rt) ** 2) * Math.sqrt(1 + 0.078 * j * (Lb / rt) ** 2) * Sx;
  const formula = 'M_n = C_b * pi^2 * E / (L_b / r_t)^2 * sqrt(1 + 0.078 * j * (L_b / r_t)^2) * S_x';
  steps?.add('lateralTorsionalBuckling', formula, { C_b: Cb, E, L_b: Lb, r_t: rt, j, S_x: Sx }, Mn, 'N·mm', clause);
  return { Lr, Mn };
}

/** `slenderCoefficient` × E S / λ² is the strength of a slender flange, which starts at λ = `λr`. */
function getFlangeLocalBuckling({ Mp, S, λ, λr, slenderCoefficient: k }, { E, Fy }, clause, steps) {
  const λp = 0.38 * Math.sqrt(E / Fy);
  if (λ <= λp) return Mp;
  if (λ > λr) {
    const Mn = (k * E * S) / λ ** 2;
    steps?.add('flangeLocalBuckling', 'M_n = k * E * S / λ^2', { k, E, S, λ }, Mn, 'N·mm', clause);
    return Mn;
  }
  const Mn = Mp - ((Mp - 0.7 * Fy * S) * (λ - λp)) / (λr - λp);
  const formula = 'M_n = M_p - (M_p - 0.7 * F_y * S) * (λ - λ_p) / (λ_r - λ_p)';
  steps?.add('flangeLocalBuckling', formula, { M_p: Mp, F_y: Fy, S, λ, λ_p: λp, λ_r: λr }, Mn, 'N·mm', clause);
  return Mn;
}

export function getFlangedMajorAxisMoment(member, steps) {
  const { section, material } = member;
  const { E, Fy } = material;
  const web = classifyWeb(section, material, steps);
  const lateral = getLateralTorsionalBuckling(member, web, steps);
  const kc = getFlangeBucklingCoefficient(section.webSlenderness);
  const flange = {
    Mp: web.Mp,
    S: section.Sx,
    λ: section.flangeSlenderness,
    λr: section.shape === 'weldedI' ? 0.95 * Math.sqrt((kc * E) / (0.7 * Fy)) : Math.sqrt(E / Fy),
    slenderCoefficient: 0.9 * kc,
  };
  const flangeClause = web.clause === 'AISC F2' ? 'AISC F3' : web.clause;
  const localMoment = getFlangeLocalBuckling(flange, material, flangeClause, steps);
  return {
    nominalMoment: web.Rpg * Math.min(web.Mp, lateral.Mn, localMoment),
    clause: localMoment < Math.min(web.Mp, lateral.Mn) ? flangeClause : web.clause,
    limitingLengthLp: web.Lp,
    limitingLengthLr: lateral.Lr,
    webPlastificationFactor: web.Rpc,
    effectiveRadiusOfGyration: web.rt,
  };
}

export function getFlangedMinorAxisMoment({ section, material }, steps) {
  const { E, Fy } = material;
  const { Zy, Sy } = section;
  const Mp = Math.min(Fy * Zy, 1.6 * Fy * Sy);
  const formula = 'M_p = min(F_y * Z_y, 1.6 * F_y * S_y)';
  steps?.add('plasticMoment', formula, { F_y: Fy, Z_y: Zy, S_y: Sy }, Mp, 'N·mm', 'AISC F6-1');
  const flange = { Mp, S: Sy, λ: section.flangeSlenderness, λr: Math.sqrt(E / Fy), slenderCoefficient: 0.69 };
  return { nominalMoment: getFlangeLocalBuckling(flange, material, 'AISC F6', steps), clause: 'AISC F6' };
}
