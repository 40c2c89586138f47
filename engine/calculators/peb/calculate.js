import { checkScopeLimit, createCheck } from '../../checks.js';
import { partitionReactions } from '../../loads/combinations.js';
import { checkWindMethodRange } from '../../loads/windSite.js';
import { checkTaperedMember } from '../../standards/aisc-dg25/memberChecks.js';
import { checkProportions } from '../../standards/aisc-dg25/proportions.js';
import { countIntervals, MM_PER_M } from '../../utils/numbers.js';
import { selectMessages } from '../messages.js';
import { PURLIN_EXCLUDED_CHECKS } from '../purlins/basis.js';
import { designFramePurlins } from '../purlins/framePurlins.js';
import { listRoofNotices, listWindAssumptions } from '../roofBasis.js';
import { analyzeFirstOrder, analyzeSecondOrder, listPebReactions } from './analysis.js';
import { checkColumnSlenderness, createDesignMember, listDemands, toMillimetreSegment } from './designMembers.js';
import { createPebGeometry } from './geometry.js';
import { createPebPurlinLayout } from './loadCases.js';
import { getFrameMass, listPebGroups, listPebQuantities } from './quantities.js';
import { checkPebServiceability } from './serviceability.js';

const EXCLUDED_CHECKS = [
  'seismic',
  'connections',
  'kneePanels',
  'basePlates',
  ...PURLIN_EXCLUDED_CHECKS,
  'girtsAndEndWalls',
  'flangeBraces',
  'longitudinalBracing',
  'cranes',
  'ponding',
  'fire',
  'settlement',
];

/** A frame that buckles has no member forces, so every segment fails with that cause. */
function reportInstability({ segments }, combination) {
  return segments.map(({ id, groupId }) =>
    createCheck({
      memberId: id,
      groupId,
      checkName: 'frameStability',
      clause: 'AISC C1',
      unit: '',
      combination,
      cause: 'frameBuckling',
    }),
  );
}

/** Returns the strength and proportion checks of one geometry member, from the result of `analyzeSecondOrder`. */
function checkPebMember(member, analysis, { combinations, unstableCombination }) {
  const limits = member.segments.map(toMillimetreSegment).flatMap(checkProportions);
  if (member.rafterPosition) limits.push(checkColumnSlenderness(member));
  if (unstableCombination) return [...reportInstability(member, unstableCombination), ...limits];
  const designMember = createDesignMember(member);
  return [...checkTaperedMember(designMember, listDemands(analysis, designMember, combinations)), ...limits];
}

/** Returns a failed check when a member is too deep for the frame to act as line members, else an empty list. */
function checkMemberFit({ span, eaveHeight }, { members }) {
  const ends = members.flatMap(({ segments }) =>
    segments.flatMap(({ taperedSection }) => Object.values(taperedSection)),
  );
  return checkScopeLimit({
    checkName: 'memberFit',
    clause: 'Model 1',
    demand: Math.max(...ends.map((plates) => plates.webHeight)),
    capacity: Math.min(span / 4, eaveHeight / 2) * MM_PER_M,
    unit: 'mm',
  });
}

function listAssumptions(inputs, { column, rafter, building }, frameCount) {
  return [
    ...selectMessages([
      [true, 'portalModel'],
      [true, `${inputs.baseType}Bases`],
      [inputs.interiorColumnCount > 0, 'interiorColumns'],
      [true, 'directAnalysis'],
      [true, 'rafterBracing', { spacing: rafter.spacing, braceSpacing: rafter.braceSpacing }],
      [true, 'columnBracing', { spacing: column.spacing, braceSpacing: column.braceSpacing }],
      [true, 'taperedMembers'],
      [true, 'portalLiveLoad'],
      [true, 'portalServiceability', { driftLimit: inputs.driftLimit }],
    ]),
    ...listWindAssumptions(inputs, building),
    { key: 'portalCount', values: { frameCount } },
  ];
}

export function calculatePeb(inputs, windCaseIds) {
  const geometry = createPebGeometry(inputs);
  const analysis = analyzeFirstOrder(inputs, geometry, windCaseIds);
  const secondOrder = analyzeSecondOrder(analysis);
  const purlins = designFramePurlins(inputs, createPebPurlinLayout(inputs, geometry));
  const frameCount = countIntervals(inputs.buildingLength, inputs.baySpacing) + 1;
  return {
    checks: [
      ...geometry.members.flatMap((member) => checkPebMember(member, analysis, secondOrder)),
      ...purlins.checks,
      ...checkPebServiceability(inputs, analysis),
      ...checkMemberFit(inputs, geometry),
      ...checkWindMethodRange(geometry.building),
    ],
    groups: [...listPebGroups(geometry), purlins.group],
    steelMass: getFrameMass(geometry),
    ...partitionReactions(listPebReactions(analysis)),
    quantities: listPebQuantities(inputs, geometry, frameCount, purlins),
    assumptions: [...listAssumptions(inputs, geometry, frameCount), ...purlins.assumptions],
    excludedChecks: EXCLUDED_CHECKS,
    notices: listRoofNotices(inputs),
  };
}
