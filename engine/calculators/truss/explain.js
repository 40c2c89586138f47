import { listMemberDemands } from '../../analysis/superposition.js';
import { createForceViews } from '../../diagrams/forceViews.js';
import { getSection } from '../../sections/library.js';
import { recordMemberSteps } from '../../standards/memberChecks.js';
import { recordSteps } from '../../steps.js';
import { toRadians, toWeight } from '../../utils/numbers.js';
import { explainWithPurlins } from '../purlins/framePurlins.js';
import { getLargestPurlinSpacing } from '../purlins/purlinLoads.js';
import { deriveWindAndCombinations } from '../roofBasis.js';
import { recordDeflectionSteps } from '../roofDeflection.js';
import { analyzeTruss } from './analysis.js';
import { createDesignMemberFactory, createTrussPurlinLayout } from './designMembers.js';
import { createTrussOutline } from './drawings.js';
import { createTrussGeometry } from './geometry.js';

function recordGravityLoads({ inputs, steelMass }, geometry, steps) {
  const s = inputs.trussSpacing;
  const a = getLargestPurlinSpacing(geometry.purlinBays);
  const purlinWeight = toWeight(getSection(inputs.sections.purlins).mass);
  const cosθ = Math.cos(toRadians(inputs.pitch));
  const deadValues = { w_D: inputs.deadLoad, a, g_p: purlinWeight, s };
  const liveValues = { w_L: inputs.liveLoad, a, cosθ, s };
  const ceilingValues = { w_S: inputs.superimposedDeadLoad, s };
  steps.add(
    'selfWeight',
    'G = m * g / 1000',
    { m: steelMass, g: toWeight(1000) },
    toWeight(steelMass),
    'kN',
    'AISC B3',
  );
  steps.add(
    'purlinDeadLoad',
    'P_D = (w_D * a + g_p) * s',
    deadValues,
    (inputs.deadLoad * a + purlinWeight) * s,
    'kN',
    'AISC B3',
  );
  steps.add('purlinLiveLoad', 'P_L = w_L * a * cosθ * s', liveValues, inputs.liveLoad * a * cosθ * s, 'kN', 'MR 11');
  steps.add('ceilingLoad', 'q_S = w_S * s', ceilingValues, inputs.superimposedDeadLoad * s, 'kN/m', 'AISC B3');
}

export function explainTruss(result) {
  const { inputs } = result;
  const geometry = createTrussGeometry(inputs);
  const analysis = analyzeTruss(inputs, geometry);
  const { frame, strengthCombinations, serviceCombinations } = analysis;

  function recordCheckSteps(check, steps) {
    const index = geometry.members.findIndex((member) => member.id === check.memberId);
    if (index >= 0) {
      const member = createDesignMemberFactory(inputs, geometry)(geometry.members[index]);
      recordMemberSteps(member, listMemberDemands(frame, strengthCombinations, index), check, steps);
    } else if (check.groupId === 'deflection') {
      recordDeflectionSteps(inputs, check, steps);
    }
  }

  const explanation = {
    members: geometry.members.map(({ id, groupId }) => ({ id, groupId })),
    getSteps: (check) => recordSteps((steps) => recordCheckSteps(check, steps)),
    getDerivations: () => [
      { name: 'gravityLoads', steps: recordSteps((steps) => recordGravityLoads(result, geometry, steps)) },
      ...deriveWindAndCombinations(inputs, geometry.building),
    ],
    ...createForceViews({
      outline: createTrussOutline(geometry),
      frame,
      strengthCombinations,
      serviceCombinations: Object.values(serviceCombinations).flat(),
    }),
  };
  return explainWithPurlins(explanation, inputs, createTrussPurlinLayout(inputs, geometry));
}
