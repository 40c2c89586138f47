import { partitionReactions } from '../../loads/combinations.js';
import { FREE_ROOF_HEIGHT_RATIOS } from '../../loads/freeRoofWind.js';
import { checkWindMethodRange } from '../../loads/windSite.js';
import { getSection, STOCK_LENGTH } from '../../sections/library.js';
import { selectSection } from '../../sections/selection.js';
import { ROUND_OFF_TOLERANCE, sumBy } from '../../utils/numbers.js';
import { selectMessages } from '../messages.js';
import { listPurlinAssumptions, listSagRodQuantities, PURLIN_EXCLUDED_CHECKS } from '../purlins/basis.js';
import { listRoofNotices, listWindAssumptions } from '../roofBasis.js';
import { listSteelQuantities } from '../steelQuantities.js';
import { analyzeSimple, checkSimpleGroup } from './analysis.js';
import { DRIFT_DIVISOR } from './columnMembers.js';
import { createCuttingList, listGroupPieces } from './pieces.js';

const EXCLUDED_CHECKS = [
  'seismic',
  'connections',
  'basePlates',
  'roofBracing',
  'wallFraming',
  ...PURLIN_EXCLUDED_CHECKS,
  'memberTorsion',
  'fire',
  'settlement',
];

function listGroups(inputs, groupPieces) {
  return groupPieces.map(({ groupId, sectionId, pieces }) => {
    const { name, Fy } = selectSection(inputs, sectionId).material;
    return { groupId, sectionId, material: name, yieldStress: Fy, length: sumBy(pieces, (piece) => piece) };
  });
}

function listAssumptions({ inputs, geometry, purlinLayout }, groups, hasSplices) {
  const { building, isGable } = geometry;
  const { isOpen } = building;
  const hasHollowSection = groups.some(({ sectionId }) => ['tube', 'pipe'].includes(getSection(sectionId).family));
  const windInputs = isOpen ? { ...inputs, overhang: 0, includeRegulationWind: false } : inputs;
  return [
    ...selectMessages([
      [true, 'simpleModel'],
      [isGable, 'simpleGableRoof'],
      [!isGable, 'simpleMonoPitchRoof'],
      [true, 'simpleSway', { divisor: DRIFT_DIVISOR }],
      [true, 'simpleRestraints'],
      [true, 'patternedLiveLoad'],
      [hasHollowSection, 'designWallThickness'],
      [hasSplices, 'splicedPieces', { stockLength: STOCK_LENGTH }],
    ]),
    ...listPurlinAssumptions(inputs, purlinLayout),
    ...listWindAssumptions(windInputs, building).filter(({ key }) => key !== 'windZones'),
    ...selectMessages([
      [true, 'wholeBuildingWind'],
      [true, 'rafterWind'],
      [isOpen, 'freeRoofWind'],
      [isOpen, 'openFrameDrag'],
      [!isOpen, 'wallLoadPath'],
    ]),
  ];
}

function listNotices({ inputs, geometry: { building, isGable, rafterLine, columnHeights } }) {
  const heightRatio = building.meanRoofHeight / (rafterLine.nodes.at(-1).x - rafterLine.nodes[0].x);
  const { minimum, maximum } = FREE_ROOF_HEIGHT_RATIOS;
  const span = Math.max(...inputs.widthBays, ...inputs.lengthBays, isGable ? building.span / 2 : 0);
  const overhang = Math.max(inputs.overhang, inputs.endOverhang);
  return [
    ...listRoofNotices({ ...inputs, span, overhang, eaveHeight: Math.max(...columnHeights) }),
    ...selectMessages([
      [building.isOpen && (heightRatio < minimum || heightRatio > maximum), 'freeRoofRange', { minimum, maximum }],
      [true, 'buildingPermit'],
    ]),
  ];
}

function listQuantities({ inputs, geometry: { rafterLine, rafters, roofArea } }, groups) {
  const slopeLength = sumBy(rafterLine.members, (member) => member.length);
  return [
    ...listSteelQuantities(groups),
    ...listSagRodQuantities(inputs, rafters.length - 1, slopeLength),
    { id: 'roofing', kind: 'roofing', variant: inputs.roofing, quantity: roofArea, unit: 'm²' },
  ];
}

export function calculateSimple(inputs, windCaseIds) {
  const analysis = analyzeSimple(inputs, windCaseIds);
  const groupPieces = listGroupPieces(inputs, analysis.geometry);
  const groups = listGroups(inputs, groupPieces);
  const hasSplices = groupPieces.some(({ pieces }) =>
    pieces.some((piece) => piece > STOCK_LENGTH + ROUND_OFF_TOLERANCE),
  );
  return {
    checks: [
      ...groups.flatMap(({ groupId }) => checkSimpleGroup(analysis, groupId)),
      ...checkWindMethodRange(analysis.geometry.building),
    ],
    groups,
    steelMass: sumBy(groups, ({ sectionId, length }) => length * getSection(sectionId).mass),
    ...partitionReactions(analysis.reactions),
    quantities: listQuantities(analysis, groups),
    cuttingList: createCuttingList(groupPieces),
    assumptions: listAssumptions(analysis, groups, hasSplices),
    excludedChecks: EXCLUDED_CHECKS,
    notices: listNotices(analysis),
  };
}
