// AISC Design Guide 31, 3.4: buckling of the web post between two openings. limits.js holds the range of validity.
import { interpolate } from '../../utils/numbers.js';
import { getCurveAngle } from './limits.js';

// Mocr/Mp against x = 2h/e, for e/tw = 10, 20 and 30.
const CASTELLATED_CURVES = {
  45: {
    ceiling: 0.26,
    getRatios: (x) => [
      0.351 - 0.051 * x + 0.0026 * x ** 2,
      3.276 - 1.208 * x + 0.154 * x ** 2 - 0.0067 * x ** 3,
      0.952 - 0.3 * x + 0.0319 * x ** 2 - 0.0011 * x ** 3,
    ],
  },
  60: { ceiling: 0.493, getRatios: (x) => [0.587 * 0.917 ** x, 1.96 * 0.699 ** x, 2.55 * 0.574 ** x] },
};

/** Returns the moment in a post that carries `horizontalShear` at mid-depth. */
export function getPostMoment({ shape, openingHeight }, horizontalShear, steps) {
  const isCircular = shape === 'circular';
  const moment = ((isCircular ? 0.9 : 1) * horizontalShear * openingHeight) / 2;
  const formula = isCircular ? 'M_rh = 0.9 * V_h * h_o / 2' : 'M_rh = V_h * h_o / 2';
  steps?.add('postMoment', formula, { V_h: horizontalShear, h_o: openingHeight }, moment, 'N·mm', 'DG31 3.4');
  return moment;
}

/** The guide's examples cap every curve at the e/tw = 10 curve before they interpolate. */
export function getCastellatedPostStrength(beam, { Fy }, steps) {
  const { openingHeight, postWidth: e, cutProjection: b, parent } = beam;
  const { ceiling, getRatios } = CASTELLATED_CURVES[getCurveAngle(beam.cutAngle)];
  const x = openingHeight / e;
  const λ = e / parent.tw;
  const curveRatios = getRatios(x);
  const cappedRatios = curveRatios.map((ratio) => Math.min(ratio, curveRatios[0], ceiling));
  const [lowerRatio, upperRatio, lowerλ] = λ <= 20 ? [...cappedRatios.slice(0, 2), 10] : [...cappedRatios.slice(1), 20];
  const criticalRatio = interpolate(lowerRatio, upperRatio, (λ - lowerλ) / 10);
  const plasticMoment = 0.25 * parent.tw * (e + 2 * b) ** 2 * Fy;
  const designMoment = 0.9 * criticalRatio * plasticMoment;
  if (steps) {
    const clause = 'DG31 3.4.1';
    const values = { e, b, x, λ, h_o: openingHeight, t_w: parent.tw, F_y: Fy, M_p: plasticMoment, k: criticalRatio };
    const curveValues = { k_1: lowerRatio, k_2: upperRatio, λ };
    steps.add('plasticMoment', 'M_p = 0.25 * t_w * (e + 2 * b)^2 * F_y', values, plasticMoment, 'N·mm', clause);
    steps.add('postAspectRatio', 'x = h_o / e', values, x, '', clause);
    steps.add('postSlenderness', 'λ = e / t_w', values, λ, '', clause);
    steps.add(
      'postBucklingRatio',
      `k = k_1 + (k_2 - k_1) * (λ - ${lowerλ}) / 10`,
      curveValues,
      criticalRatio,
      '',
      clause,
    );
    steps.add('designMoment', 'φM_n = 0.9 * k * M_p', values, designMoment, 'N·mm', clause);
  }
  return { plasticMoment, curveRatios, criticalRatio, designMoment };
}

/** The ratio is a small difference of large terms, so C1 to C3 are never rounded. It is negative for a very thin web. */
export function getCellularPostStrength({ openingHeight: Do, spacing: S, parent }, { Fy }, steps) {
  const r = Do / parent.tw;
  const C1 = 5.097 + 0.1464 * r - 0.00174 * r ** 2;
  const C2 = 1.441 + 0.0625 * r - 0.000683 * r ** 2;
  const C3 = 3.645 + 0.0853 * r - 0.00108 * r ** 2;
  const criticalRatio = (C1 * S) / Do - C2 * (S / Do) ** 2 - C3;
  const elasticMoment = (parent.tw * (S - Do + 0.564 * Do) ** 2 * Fy) / 6;
  const designMoment = 0.9 * criticalRatio * elasticMoment;
  if (steps) {
    const clause = 'DG31 3.4.2';
    const values = { S, r, D_o: Do, t_w: parent.tw, F_y: Fy, C_1: C1, C_2: C2, C_3: C3 };
    const formula = 'M_e = t_w * (S - D_o + 0.564 * D_o)^2 * F_y / 6';
    steps.add('postElasticMoment', formula, values, elasticMoment, 'N·mm', clause);
    steps.add('postSlenderness', 'r = D_o / t_w', values, r, '', clause);
    steps.add('postCoefficient', 'C_1 = 5.097 + 0.1464 * r - 0.00174 * r^2', values, C1, '', clause);
    steps.add('postCoefficient', 'C_2 = 1.441 + 0.0625 * r - 0.000683 * r^2', values, C2, '', clause);
    steps.add('postCoefficient', 'C_3 = 3.645 + 0.0853 * r - 0.00108 * r^2', values, C3, '', clause);
    steps.add('postBucklingRatio', 'k = C_1 * S / D_o - C_2 * (S / D_o)^2 - C_3', values, criticalRatio, '', clause);
    const strengthValues = { k: criticalRatio, M_e: elasticMoment };
    steps.add('designMoment', 'φM_n = 0.9 * k * M_e', strengthValues, designMoment, 'N·mm', clause);
  }
  return { elasticMoment, coefficients: [C1, C2, C3], criticalRatio, designMoment };
}
