import { createBuildingWindCases } from '../../loads/buildingWind.js';
import { createStrengthCombinations } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { selectWindCases } from '../../loads/windCases.js';
import { getSection } from '../../sections/library.js';
import { selectSection } from '../../sections/selection.js';
import { checkAnalyzedMember } from '../analyzedMember.js';
import { analyzePurlins } from '../purlins/analysis.js';
import { getLargestPurlinSpacing } from '../purlins/purlinLoads.js';
import { listEavesBeamMembers, listGableMembers, listRafterMembers } from './beamMembers.js';
import { checkColumnSway, listColumnMembers } from './columnMembers.js';
import { analyzeFrames, listColumnReactions } from './frameAnalysis.js';
import { createSimpleGeometry, getLargestRafterSpacing } from './geometry.js';
import { SIMPLE_GROUPS } from './inputs.js';
import { listLivePatterns } from './livePatterns.js';
import { analyzeRafters } from './rafterAnalysis.js';

/** The ceiling hangs from the rafters, so it neither loads the purlins nor limits their deflection. */
function createPurlinLayout(geometry) {
  return {
    building: geometry.building,
    span: getLargestRafterSpacing(geometry),
    spacing: getLargestPurlinSpacing(geometry.rafterLine.purlinBays),
    endOverhang: geometry.endOverhang,
    hangingLoad: 0,
    ceiling: 'none',
  };
}

/** Follows every load case from the purlins to the column bases. `members` are those of analyzedMember.js. */
export function analyzeSimple(inputs, selectedWindCaseIds) {
  const geometry = createSimpleGeometry(inputs);
  const wind = selectWindCases(createBuildingWindCases(inputs, geometry.building), selectedWindCaseIds);
  const windCaseIds = wind.cases.map((windCase) => windCase.id);
  const livePatterns = listLivePatterns(geometry.rafterLine);
  const liveCaseIds = livePatterns.map((pattern) => pattern.id);
  const basis = {
    inputs,
    geometry,
    wind,
    livePatterns,
    sections: Object.fromEntries(SIMPLE_GROUPS.map((groupId) => [groupId, getSection(inputs.sections[groupId])])),
    combinations: {
      strength: createStrengthCombinations(inputs.combinationSet, windCaseIds, liveCaseIds),
      service: createServiceCombinations(wind, liveCaseIds),
    },
  };
  const rafters = analyzeRafters(basis);
  const planes = analyzeFrames(basis, rafters);
  const purlinLayout = createPurlinLayout(geometry);
  return {
    inputs,
    geometry,
    purlinLayout,
    reactions: listColumnReactions(geometry, planes, rafters.caseIds),
    members: [
      ...listColumnMembers(inputs, geometry, planes),
      ...listEavesBeamMembers(inputs, planes),
      ...(geometry.isGable ? listGableMembers(inputs, geometry, planes) : []),
      ...listRafterMembers(inputs, geometry, rafters.plane, planes.crossFrames),
      ...analyzePurlins(inputs, purlinLayout),
    ],
  };
}

/**
 * Returns the checks of one group. Another `sectionId` is checked against the forces of the analysed sections, with
 * its deflections scaled, so it is an estimate until the structure is analysed with it.
 */
export function checkSimpleGroup({ inputs, members }, groupId, sectionId = inputs.sections[groupId]) {
  const trial = selectSection(inputs, sectionId);
  return members
    .filter(({ member }) => member.groupId === groupId)
    .flatMap((analyzed) => {
      const checks = checkAnalyzedMember(analyzed, trial);
      return groupId === 'columns' ? [...checks, checkColumnSway(analyzed)] : checks;
    });
}
