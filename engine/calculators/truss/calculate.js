import { listMemberDemands } from '../../analysis/superposition.js';
import { checkScopeLimit } from '../../checks.js';
import { checkWindMethodRange } from '../../loads/windSite.js';
import { getSection, GUSSET_THICKNESS } from '../../sections/library.js';
import { isHollowSection, selectSection } from '../../sections/selection.js';
import { checkMember } from '../../standards/memberChecks.js';
import { countIntervals, MM_PER_M, sumBy } from '../../utils/numbers.js';
import { selectMessages } from '../messages.js';
import { PURLIN_EXCLUDED_CHECKS } from '../purlins/basis.js';
import { designFramePurlins } from '../purlins/framePurlins.js';
import { listRoofNotices, listWindAssumptions } from '../roofBasis.js';
import { listSteelQuantities } from '../steelQuantities.js';
import { analyzeTruss, listTrussReactions } from './analysis.js';
import { checkTrussDeflection } from './deflection.js';
import { createDesignMemberFactory, createTrussPurlinLayout } from './designMembers.js';
import { createTrussGeometry } from './geometry.js';
import { TRUSS_GROUPS } from './inputs.js';

const EXCLUDED_CHECKS = [
  'seismic',
  'connections',
  'basePlates',
  ...PURLIN_EXCLUDED_CHECKS,
  'supportingColumns',
  'longitudinalBracing',
  'fire',
  'settlement',
];

/** Returns a failed check when the chords are too deep for the truss to act as one, else an empty list. */
function checkChordClearance({ sections }, geometry) {
  const demand = getSection(sections.topChord).depth + getSection(sections.bottomChord).depth;
  const capacity = geometry.depth * MM_PER_M;
  return checkScopeLimit({ checkName: 'chordClearance', clause: 'Model 1', demand, capacity, unit: 'mm' });
}

/** Lists the groups that have members, each with its total `length` in one truss. */
function listGroups(inputs, { members }) {
  return TRUSS_GROUPS.map((groupId) => {
    const sectionId = inputs.sections[groupId];
    const { name, Fy } = selectSection(inputs, sectionId).material;
    const length = sumBy(members, (member) => (member.groupId === groupId ? member.length : 0));
    return { groupId, sectionId, material: name, yieldStress: Fy, length };
  }).filter((group) => group.length > 0);
}

function listAssumptions(inputs, purlinLayout, groups, trussCount) {
  const families = groups.map((group) => getSection(group.sectionId).family);
  const hasFamily = (...names) => names.some((name) => families.includes(name));
  const gussetValues = { weldLength: inputs.weldLength, gussetThickness: GUSSET_THICKNESS };
  return [
    ...selectMessages([
      [true, 'trussModel'],
      [true, 'trussSupports'],
      [true, 'purlinLayout', { purlinSpacing: purlinLayout.spacing }],
      [true, 'bottomBracing', { spacing: inputs.bottomBracingSpacing }],
      [true, 'memberAmplification'],
      [true, 'patternedLiveLoad'],
      [hasFamily('tube', 'pipe'), 'designWallThickness'],
      [inputs.webConnection === 'direct', 'directWebConnection'],
      [inputs.webConnection === 'gusset' || hasFamily('angle', 'doubleAngle'), 'gussetConnection', gussetValues],
      [hasFamily('angle'), 'singleAngles'],
      [hasFamily('doubleAngle'), 'doubleAngles'],
    ]),
    ...listWindAssumptions(inputs, purlinLayout.building),
    { key: 'trussCount', values: { trussCount } },
  ];
}

function listQuantities(inputs, { slopeLength }, purlins, groups, trussCount) {
  const roofArea = slopeLength * inputs.buildingLength;
  return [
    ...listSteelQuantities([
      ...groups.map((group) => ({ ...group, length: group.length * trussCount })),
      purlins.steel,
    ]),
    ...purlins.sagRods,
    { id: 'roofing', kind: 'roofing', variant: inputs.roofing, quantity: roofArea, unit: 'm²' },
  ];
}

function hasHollowJoints({ sections }) {
  return [sections.topChord, sections.bottomChord].some((sectionId) => isHollowSection(getSection(sectionId)));
}

export function calculateTruss(inputs, windCaseIds) {
  const geometry = createTrussGeometry(inputs);
  const analysis = analyzeTruss(inputs, geometry, windCaseIds);
  const createDesignMember = createDesignMemberFactory(inputs, geometry);
  const memberChecks = geometry.members.flatMap((member, index) =>
    checkMember(createDesignMember(member), listMemberDemands(analysis.frame, analysis.strengthCombinations, index)),
  );
  const groups = listGroups(inputs, geometry);
  const purlinLayout = createTrussPurlinLayout(inputs, geometry);
  const purlins = designFramePurlins(inputs, purlinLayout);
  const trussCount = countIntervals(inputs.buildingLength, inputs.trussSpacing) + 1;
  return {
    checks: [
      ...memberChecks,
      ...purlins.checks,
      ...checkTrussDeflection(inputs, geometry, analysis),
      ...checkChordClearance(inputs, geometry),
      ...checkWindMethodRange(geometry.building),
    ],
    groups: [...groups, purlins.group],
    steelMass: sumBy(groups, ({ sectionId, length }) => length * getSection(sectionId).mass),
    reactions: listTrussReactions(analysis, geometry),
    quantities: listQuantities(inputs, purlinLayout, purlins, groups, trussCount),
    assumptions: [...listAssumptions(inputs, purlinLayout, groups, trussCount), ...purlins.assumptions],
    excludedChecks: hasHollowJoints(inputs) ? ['hollowJoints', ...EXCLUDED_CHECKS] : EXCLUDED_CHECKS,
    notices: listRoofNotices(inputs),
  };
}
