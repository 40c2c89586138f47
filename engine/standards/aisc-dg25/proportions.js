// The proportion limits of one segment (segments.js) with its `material`, in mm. Each takes the deeper web.
import { createCheck } from '../../checks.js';

// A limit that is not `alwaysReported` bounds the range of the method, and has a row only when it is exceeded.
const LIMITS = {
  webSlenderness: {
    formula: 'λ = h / t_w',
    getValue: ({ h, t_w }) => h / t_w,
    getLimit: ({ E, Fy }) => Math.min(260, (0.4 * E) / Fy),
    clause: 'AISC F13',
    alwaysReported: true,
  },
  flangeSlenderness: {
    formula: 'λ = b_f / (2 * t_f)',
    getValue: ({ b_f, t_f }) => b_f / (2 * t_f),
    getLimit: () => 18,
    clause: 'DG25 1.1',
    alwaysReported: true,
  },
  flangeWidthLimit: {
    formula: 'λ = h / b_f',
    getValue: ({ h, b_f }) => h / b_f,
    getLimit: () => 7,
    clause: 'DG25 1.1',
  },
  flangeThicknessLimit: {
    formula: 'λ = t_w / t_f',
    getValue: ({ t_w, t_f }) => t_w / t_f,
    getLimit: () => 1,
    clause: 'DG25 1.1',
  },
  taperLimit: {
    formula: 'λ = (h - h_min) / L',
    getValue: ({ h, h_min, L }) => (h - h_min) / L,
    getLimit: () => Math.tan(Math.PI / 12),
    clause: 'DG25 1.1',
  },
};

function getDimensions({ start, end, taperedSection }) {
  const { webThickness, flangeWidth, flangeThickness } = taperedSection.start;
  const heights = [taperedSection.start.webHeight, taperedSection.end.webHeight];
  return {
    h: Math.max(...heights),
    h_min: Math.min(...heights),
    t_w: webThickness,
    b_f: flangeWidth,
    t_f: flangeThickness,
    L: end - start,
  };
}

export function checkProportions(segment) {
  const dimensions = getDimensions(segment);
  return Object.entries(LIMITS).flatMap(([checkName, { getValue, getLimit, clause, alwaysReported }]) => {
    const check = createCheck({
      memberId: segment.id,
      groupId: segment.groupId,
      checkName,
      clause,
      demand: getValue(dimensions),
      capacity: getLimit(segment.material),
      unit: '',
    });
    return alwaysReported || !check.pass ? [check] : [];
  });
}

export function isProportionCheck({ checkName }) {
  return checkName in LIMITS;
}

export function recordProportionSteps(segment, { checkName, demand, capacity, ratio, clause }, steps) {
  steps.add('proportion', LIMITS[checkName].formula, getDimensions(segment), demand, '', clause);
  steps.add('proportionLimit', 'λ_max', {}, capacity, '', clause);
  steps.add('ratio', 'u = λ / λ_max', { λ: demand, λ_max: capacity }, ratio, '', clause);
}
