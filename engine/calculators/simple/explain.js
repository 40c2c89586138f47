import { createBuildingWindCases } from '../../loads/buildingWind.js';
import { getWindSite } from '../../loads/windSite.js';
import { formatSectionName } from '../../sections/library.js';
import { recordSteps } from '../../steps.js';
import { describeMembers, getMemberViews, recordAnalyzedMemberSteps } from '../analyzedMember.js';
import { derivePurlinLoads } from '../purlins/basis.js';
import { deriveCombinations } from '../roofBasis.js';
import { analyzeSimple } from './analysis.js';
import { recordColumnSwaySteps, recordSwayAmplifiers } from './columnMembers.js';
import { drawSimplePlan, drawSimpleSection } from './drawings.js';
import { formatCuts } from './pieces.js';
import { getRafterPressures } from './rafterAnalysis.js';

const ROOF_SURFACES = ['leftRoof', 'rightRoof'];
const WALL_SURFACES = ['leftWall', 'rightWall', 'frontWall', 'backWall'];

// These checks of a column do not depend on its moments.
const UNAMPLIFIED_CHECKS = ['tension', 'compression', 'shear'];

function deriveWind(inputs, building) {
  const surfaces = building.isOpen ? ROOF_SURFACES : [...ROOF_SURFACES, ...WALL_SURFACES];
  const rows = createBuildingWindCases(inputs, building).cases.map((windCase) => [
    windCase.id,
    { key: `buildingWind.${windCase.zone}.${windCase.source}` },
    ...surfaces.map((surface) => windCase[surface] - windCase.internal),
  ]);
  return [
    { name: 'windPressure', steps: recordSteps((steps) => createBuildingWindCases(inputs, building, steps)) },
    { name: 'windCases', table: { columns: ['loadCase', 'description', ...surfaces], rows } },
  ];
}

function deriveRafterPressures(inputs, geometry) {
  const site = getWindSite(inputs, geometry.building.meanRoofHeight);
  return { name: 'rafterPressures', steps: recordSteps((steps) => getRafterPressures(inputs, geometry, site, steps)) };
}

function deriveCuttingList({ cuttingList }) {
  const rows = cuttingList.flatMap(({ sectionId, patterns }) =>
    patterns.map(({ cuts, barCount }) => [formatSectionName(sectionId), `${barCount}`, formatCuts(cuts)]),
  );
  return { name: 'cuttingList', table: { columns: ['stockSection', 'barCount', 'cuts'], rows } };
}

function recordCheckSteps(analyzed, check, steps) {
  if (check.checkName === 'swayStability') {
    recordColumnSwaySteps(analyzed, check, steps);
    return;
  }
  if (analyzed.stories && !UNAMPLIFIED_CHECKS.includes(check.checkName)) {
    recordSwayAmplifiers(analyzed, check.combination, steps);
  }
  recordAnalyzedMemberSteps(analyzed, check, steps);
}

function listMemberViews({ plane, memberIndex, minorPlane, minorMemberIndex }, combinationId) {
  const views = getMemberViews(plane, memberIndex, combinationId);
  if (!minorPlane) return views;
  const minorView = getMemberViews(minorPlane, minorMemberIndex, combinationId).find((view) => view.name === 'moment');
  return [...views, { ...minorView, name: 'minorMoment' }];
}

export function explainSimple(result) {
  const { inputs } = result;
  const { members, geometry, purlinLayout } = analyzeSimple(inputs);
  const membersById = new Map(members.map((analyzed) => [analyzed.member.id, analyzed]));
  return {
    members: describeMembers(members),
    // The plan and the section do not depend on a combination.
    combinationIds: [],
    getSteps: (check) =>
      membersById.has(check.memberId)
        ? recordSteps((steps) => recordCheckSteps(membersById.get(check.memberId), check, steps))
        : [],
    getDerivations: () => [
      ...deriveWind(inputs, geometry.building),
      derivePurlinLoads(inputs, purlinLayout),
      deriveRafterPressures(inputs, geometry),
      deriveCombinations(inputs),
      deriveCuttingList(result),
    ],
    getViews({ memberId = null, combinationId }) {
      if (memberId !== null) return listMemberViews(membersById.get(memberId), combinationId);
      return [
        { name: 'framingPlan', unit: 'm', draw: (viewport) => drawSimplePlan(result, viewport) },
        { name: 'crossSection', unit: 'm', draw: (viewport) => drawSimpleSection(result, viewport) },
      ];
    },
  };
}
