// An analysed member holds everything that its checks need, so another section can be tried without a new analysis:
// `{ member, demands, deflections, plane, memberIndex }`. `member` and `demands` are those of standards/memberChecks.js.
import { solveFrame } from '../analysis/frameSolver.js';
import { findForceExtremes } from '../analysis/memberForces.js';
import {
  bindCombinations,
  bindServiceCombinations,
  combineDisplacement,
  combineMemberForces,
} from '../analysis/superposition.js';
import { createCheck } from '../checks.js';
import { createForceViews } from '../diagrams/forceViews.js';
import { DEFLECTION_LIMITS } from '../loads/roofing.js';
import { getEffectiveInertiaRatio } from '../standards/as-nzs-4600/directStrength.js';
import { getSectionBuckling } from '../standards/as-nzs-4600/strengths.js';
import { checkMember, recordMemberSteps } from '../standards/memberChecks.js';
import { exceedsLargest, MM_PER_M, NMM_PER_KNM } from '../utils/numbers.js';
import { DEFLECTION_CHECK_NAMES, recordDeflectionRatio } from './roofDeflection.js';

export const CANTILEVER_LENGTH_FACTOR = 2.1;

// The largest deflection of a pinned or continuous span lies within 1 % of the largest at these fractions.
const SPAN_FRACTIONS = [0.42, 0.5, 0.58];

/** Solves a plane frame and binds `combinations`, which is `{ strength, service: { live, total, wind } }`. */
export function solvePlane(model, loadCases, { strength, service }) {
  const frame = solveFrame(model, loadCases);
  return {
    model,
    frame,
    strength: bindCombinations(strength, loadCases, frame.solutions),
    service: bindServiceCombinations(service, loadCases, frame.solutions),
  };
}

function getNormalDisplacement(frame, combination, memberIndex, fraction) {
  const { cos, sin } = frame.elements[memberIndex];
  const { x, y } = combineDisplacement(frame, combination, memberIndex, fraction);
  return cos * y - sin * x;
}

/** A rotation of the support counts where it adds to the bending of the cantilever, and never relieves it. */
function getTipDeflection(frame, combination, memberIndex, tipFraction) {
  const { startNode, endNode, length } = frame.elements[memberIndex];
  const rotationIndex = 3 * (tipFraction === 0 ? endNode : startNode) + 2;
  let rotation = 0;
  combination.solutions.forEach(({ displacements }, term) => {
    rotation += combination.factors[term] * displacements[rotationIndex];
  });
  const total = getNormalDisplacement(frame, combination, memberIndex, tipFraction);
  const rigid = (tipFraction === 0 ? -rotation : rotation) * length;
  const bending = total - rigid;
  return Math.abs(bending * rigid >= 0 ? total : bending);
}

function getSpanDeflection(frame, combination, memberIndex) {
  return Math.max(
    ...SPAN_FRACTIONS.map((fraction) => Math.abs(getNormalDisplacement(frame, combination, memberIndex, fraction))),
  );
}

/**
 * Returns the largest `deflection` in mm normal to a member under the service `load` (live, total or wind), with its
 * `combination` and `moment` in N·mm. `tipFraction` is 0 or 1 at the free end of a cantilever, and null for a span.
 */
export function measureDeflection({ frame, service }, memberIndex, load, tipFraction) {
  let largest = { deflection: -1 };
  for (const combination of service[load]) {
    const deflection =
      tipFraction === null
        ? getSpanDeflection(frame, combination, memberIndex)
        : getTipDeflection(frame, combination, memberIndex, tipFraction);
    if (exceedsLargest(deflection, largest.deflection)) largest = { deflection, combination };
  }
  const forces = combineMemberForces(largest.combination, memberIndex);
  const { maximumMoment, minimumMoment } = findForceExtremes(frame.breakpoints[memberIndex], forces);
  return {
    deflection: largest.deflection * MM_PER_M,
    combination: largest.combination.id,
    moment: Math.max(maximumMoment, -minimumMoment) * NMM_PER_KNM,
  };
}

/** Returns the `deflections` of a roof member that bends about its x axis, with the limits of the `ceiling` type. */
export function listRoofDeflections(plane, memberIndex, ceiling, tipFraction = null) {
  const length = (tipFraction === null ? 1 : 2) * plane.frame.elements[memberIndex].length * MM_PER_M;
  return Object.entries(DEFLECTION_CHECK_NAMES).map(([load, checkName]) => ({
    ...measureDeflection(plane, memberIndex, load, tipFraction),
    checkName,
    clause: 'MN 8',
    axis: 'x',
    length,
    divisor: DEFLECTION_LIMITS[ceiling][load],
  }));
}

function getEffectiveInertia(member, { axis, moment }) {
  const { section } = member;
  const grossInertia = axis === 'x' ? section.Ix : section.Iy;
  if (!section.isColdFormed) return grossInertia;
  const elastic =
    axis === 'x'
      ? getSectionBuckling(member, 'bending', section.Sx)
      : getSectionBuckling(member, 'compression', section.Sy);
  return grossInertia * getEffectiveInertiaRatio(elastic, moment);
}

/** Scales a measured deflection from the gross inertia of `analyzedSection` to the effective inertia of `member`. */
function getDeflection(member, analyzedSection, measurement, steps) {
  const { axis, deflection: grossDeflection, length, divisor, clause } = measurement;
  const grossInertia = axis === 'x' ? analyzedSection.Ix : analyzedSection.Iy;
  const effectiveInertia = getEffectiveInertia(member, measurement);
  const demand = (grossDeflection * grossInertia) / effectiveInertia;
  const capacity = length / divisor;
  if (steps) {
    const values = { δ_g: grossDeflection, I_g: grossInertia, I_eff: effectiveInertia };
    steps.add('deflection', member.section.isColdFormed ? 'δ = δ_g * I_g / I_eff' : 'δ', values, demand, 'mm', clause);
    recordDeflectionRatio({ demand, capacity, length, divisor, clause }, steps);
  }
  return { demand, capacity };
}

/** Returns the strength and deflection rows. `trial` is `{ section, material }`, to replace the analysed section. */
export function checkAnalyzedMember(analyzed, trial) {
  const member = { ...analyzed.member, ...trial };
  const deflectionChecks = analyzed.deflections.map((measurement) =>
    createCheck({
      memberId: member.id,
      groupId: member.groupId,
      checkName: measurement.checkName,
      clause: measurement.clause,
      ...getDeflection(member, analyzed.member.section, measurement),
      unit: 'mm',
      combination: measurement.combination,
    }),
  );
  return [...checkMember(member, analyzed.demands), ...deflectionChecks];
}

export function recordAnalyzedMemberSteps({ member, demands, deflections }, check, steps) {
  const measurement = deflections.find(({ checkName }) => checkName === check.checkName);
  if (measurement) getDeflection(member, member.section, measurement, steps);
  else recordMemberSteps(member, demands, check, steps);
}

/** Returns the `members` of an explanation, each with the ids of the combinations that act on it. */
export function describeMembers(analyzedMembers) {
  return analyzedMembers.map(({ member: { id, groupId }, plane: { strength, service } }) => ({
    id,
    groupId,
    combinationIds: [strength, ...Object.values(service)].flat().map((combination) => combination.id),
  }));
}

export function getMemberViews(plane, memberIndex, combinationId) {
  const { getViews } = createForceViews({
    outline: plane.model,
    frame: plane.frame,
    strengthCombinations: plane.strength,
    serviceCombinations: Object.values(plane.service).flat(),
  });
  const memberId = plane.model.members[memberIndex].id;
  return getViews({ memberId, combinationId });
}
