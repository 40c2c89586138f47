// Deflection and drift, from the first-order analysis at nominal stiffness.
import { combineDisplacement } from '../../analysis/superposition.js';
import { createCheck } from '../../checks.js';
import { findMaximumBy, MM_PER_M } from '../../utils/numbers.js';
import { checkRoofDeflection } from '../roofDeflection.js';

function checkDrift({ eaveHeight, driftLimit }, { mesh, frame, serviceCombinations }) {
  // The left rafter's first element has the index of the left knee. The wind cases include their mirror images.
  const getDrift = (combination) => Math.abs(combineDisplacement(frame, combination, mesh.kneeNodes[0], 0).x);
  const governing = findMaximumBy(serviceCombinations.wind, getDrift);
  return createCheck({
    memberId: 'eaves',
    groupId: 'deflection',
    checkName: 'windDrift',
    clause: 'AISC L3',
    demand: getDrift(governing) * MM_PER_M,
    capacity: (eaveHeight * MM_PER_M) / driftLimit,
    unit: 'mm',
    combination: governing.id,
  });
}

export function checkPebServiceability(inputs, analysis) {
  const points = analysis.mesh.model.members.flatMap(({ kind, isMirrored }, memberIndex) =>
    kind === 'rafter' && !isMirrored ? [0.5, 1].map((fraction) => ({ memberIndex, fraction })) : [],
  );
  const length = inputs.span / (inputs.interiorColumnCount + 1);
  return [
    ...checkRoofDeflection(inputs, [{ memberId: 'span', length, points }], analysis),
    checkDrift(inputs, analysis),
  ];
}

export function recordDriftSteps({ eaveHeight, driftLimit }, { demand, capacity, ratio }, steps) {
  steps.add('drift', 'Δ', {}, demand, 'mm', 'AISC L3');
  steps.add('driftLimit', 'Δ_max = H / n', { H: eaveHeight * MM_PER_M, n: driftLimit }, capacity, 'mm', 'AISC L3');
  steps.add('ratio', 'u = Δ / Δ_max', { Δ: demand, Δ_max: capacity }, ratio, '', 'AISC L3');
}
