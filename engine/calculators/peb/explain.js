import { getSection } from '../../sections/library.js';
import { recordTaperedMemberSteps } from '../../standards/aisc-dg25/memberChecks.js';
import { isProportionCheck, recordProportionSteps } from '../../standards/aisc-dg25/proportions.js';
import { recordSteps } from '../../steps.js';
import { MM_PER_M, toWeight } from '../../utils/numbers.js';
import { explainWithPurlins } from '../purlins/framePurlins.js';
import { deriveWindAndCombinations } from '../roofBasis.js';
import { recordDeflectionSteps } from '../roofDeflection.js';
import { analyzeFirstOrder, analyzeSecondOrder, getSway, STIFFNESS_FACTOR } from './analysis.js';
import { checkColumnSlenderness, createDesignMember, listDemands, toMillimetreSegment } from './designMembers.js';
import { createPebGeometry } from './geometry.js';
import { createPebPurlinLayout, getRoofDeadLoad } from './loadCases.js';
import { listSegmentPlates } from './quantities.js';
import { recordDriftSteps } from './serviceability.js';
import { createPebViews } from './views.js';

function recordGravityLoads({ inputs, steelMass }, geometry, steps) {
  const { baySpacing: s, deadLoad, wallDeadLoad, superimposedDeadLoad, liveLoad } = inputs;
  const { length, outerBraces } = geometry.rafter;
  const weightValues = { m: steelMass, g: toWeight(1000) };
  const purlinWeight = toWeight(getSection(inputs.sections.purlins).mass);
  const roofValues = { w_D: deadLoad, n: outerBraces.length, g_p: purlinWeight, L: length, s };
  const roofLoad = getRoofDeadLoad(inputs, geometry);
  const collateralValues = { w_S: superimposedDeadLoad, s };
  steps.add('selfWeight', 'G = m * g / 1000', weightValues, toWeight(steelMass), 'kN', 'AISC B3');
  steps.add('rafterDeadLoad', 'q_D = (w_D + n * g_p / L) * s', roofValues, roofLoad, 'kN/m', 'AISC B3');
  steps.add('columnDeadLoad', 'q_W = w_W * s', { w_W: wallDeadLoad, s }, wallDeadLoad * s, 'kN/m', 'AISC B3');
  steps.add('collateralLoad', 'q_S = w_S * s', collateralValues, superimposedDeadLoad * s, 'kN/m', 'AISC B3');
  steps.add('rafterLiveLoad', 'q_L = w_L * s', { w_L: liveLoad, s }, liveLoad * s, 'kN/m', 'MR 11');
}

function tabulatePlates({ members }) {
  const rows = members.flatMap(({ segments }) =>
    segments.map((segment) => {
      const [web, flanges] = listSegmentPlates(segment);
      return [segment.id, segment.end - segment.start, web.size, flanges.size, web.mass + flanges.mass];
    }),
  );
  return { columns: ['segment', 'segmentLength', 'webPlate', 'flangePlates', 'segmentMass'], rows };
}

/** Tabulates the notional load and the sway, both at reduced stiffness, of each combination that governs a check. */
function tabulateSway(checks, { mesh, strengthCombinations }, combinations) {
  const governingIds = new Set(checks.map((check) => check.combination));
  const rows = strengthCombinations.flatMap((firstOrder, index) => {
    if (!governingIds.has(firstOrder.id)) return [];
    const sways = [getSway(mesh, firstOrder) / STIFFNESS_FACTOR, getSway(mesh, combinations[index])];
    return [[firstOrder.id, Math.abs(firstOrder.factors.at(-1)), ...sways.map((sway) => sway * MM_PER_M)]];
  });
  return { columns: ['combination', 'notionalLoad', 'firstOrderSway', 'secondOrderSway'], rows };
}

export function explainPeb(result) {
  const { inputs } = result;
  const geometry = createPebGeometry(inputs);
  const analysis = analyzeFirstOrder(inputs, geometry);
  const secondOrder = analyzeSecondOrder(analysis);
  const { combinations } = secondOrder;

  function recordSegmentSteps(check, steps) {
    const isChecked = (segment) => segment.id === check.memberId;
    const member = geometry.members.find(({ segments }) => segments.some(isChecked));
    if (isProportionCheck(check)) {
      recordProportionSteps(toMillimetreSegment(member.segments.find(isChecked)), check, steps);
    } else if (check.checkName === 'slenderness') {
      checkColumnSlenderness(member, steps);
    } else if (combinations) {
      const designMember = createDesignMember(member);
      const governing = combinations.filter(({ id }) => id === check.combination);
      recordTaperedMemberSteps(designMember, listDemands(analysis, designMember, governing)[0], check, steps);
    }
  }

  function recordCheckSteps(check, steps) {
    if (check.checkName === 'windDrift') recordDriftSteps(inputs, check, steps);
    else if (check.groupId === 'deflection') recordDeflectionSteps(inputs, check, steps);
    else if (check.groupId !== 'scope') recordSegmentSteps(check, steps);
  }

  const explanation = {
    members: geometry.members.flatMap(({ segments }) => segments.map(({ id, groupId }) => ({ id, groupId }))),
    getSteps: (check) => recordSteps((steps) => recordCheckSteps(check, steps)),
    getDerivations: () => [
      { name: 'plateSchedule', table: tabulatePlates(geometry) },
      { name: 'gravityLoads', steps: recordSteps((steps) => recordGravityLoads(result, geometry, steps)) },
      ...deriveWindAndCombinations(inputs, geometry.building),
      ...(combinations
        ? [{ name: 'secondOrderSway', table: tabulateSway(result.checks, analysis, combinations) }]
        : []),
    ],
    ...createPebViews(inputs, geometry, analysis, secondOrder),
  };
  return explainWithPurlins(explanation, inputs, createPebPurlinLayout(inputs, geometry));
}
