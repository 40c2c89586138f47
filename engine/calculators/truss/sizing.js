import { listMemberDemands } from '../../analysis/superposition.js';
import { createMemberEstimator, findLargestRatio } from '../../optimization/estimators.js';
import { describeSectionProblem } from '../../optimization/sectionVariables.js';
import { getSection } from '../../sections/library.js';
import { checkMember } from '../../standards/memberChecks.js';
import { analyzePurlins } from '../purlins/analysis.js';
import { analyzeTruss } from './analysis.js';
import { createDesignMemberFactory, createTrussPurlinLayout } from './designMembers.js';
import { createTrussGeometry } from './geometry.js';
import { TRUSS_SECTION_FAMILIES } from './inputs.js';

const WEB_GROUPS = ['diagonals', 'verticals'];
const CHORD_GROUPS = ['topChord', 'bottomChord'];
const HOLLOW_FAMILIES = ['tube', 'pipe'];

function getLargestAxialForce({ demands }) {
  return Math.max(...demands.map((demand) => Math.max(demand.compression, demand.tension)));
}

function createEstimator(inputs, windCaseIds) {
  const geometry = createTrussGeometry(inputs);
  const { frame, strengthCombinations } = analyzeTruss(inputs, geometry, windCaseIds);
  const createDesignMember = createDesignMemberFactory(inputs, geometry);
  // The most loaded members come first, so that a candidate that fails does so early.
  const members = geometry.members
    .map((member, index) => ({ member, demands: listMemberDemands(frame, strengthCombinations, index) }))
    .map((item) => ({ ...item, force: getLargestAxialForce(item) }))
    .sort((first, second) => second.force - first.force);
  const estimatePurlins = createMemberEstimator(
    inputs,
    analyzePurlins(inputs, createTrussPurlinLayout(inputs, geometry)),
  );
  return function estimate(groupId, sectionId, limit) {
    if (groupId === 'purlins') return estimatePurlins(groupId, sectionId, limit);
    return findLargestRatio(
      members,
      groupId,
      ({ member, demands }) => checkMember(createDesignMember(member, sectionId), demands),
      limit,
    );
  };
}

/** A hollow web member that is welded to a chord must be no wider than that chord, unless the user locked both. */
function listWidthRatios(inputs, groupIds, lockedGroupIds) {
  if (inputs.webConnection !== 'direct') return [];
  const getGroupSection = (groupId) => getSection(inputs.sections[groupId]);
  return WEB_GROUPS.filter((webId) => groupIds.includes(webId)).flatMap((webId) =>
    CHORD_GROUPS.filter((chordId) => !lockedGroupIds.includes(webId) || !lockedGroupIds.includes(chordId)).map(
      (chordId) => {
        const web = getGroupSection(webId);
        return [
          `${webId}-${chordId}`,
          HOLLOW_FAMILIES.includes(web.family) ? web.width / getGroupSection(chordId).width : 0.5,
        ];
      },
    ),
  );
}

export const trussSizing = {
  families: TRUSS_SECTION_FAMILIES,
  createEstimator,
  describeProblem(result, options) {
    const problem = describeSectionProblem(trussSizing, result, options);
    const groupIds = result.groups.map((group) => group.groupId);
    const listFitRatios = (inputs) => ({
      ...problem.listFitRatios(inputs),
      ...Object.fromEntries(listWidthRatios(inputs, groupIds, options.lockedGroupIds ?? [])),
    });
    return { ...problem, listFitRatios };
  },
};
