import { listMemberDemands } from '../../analysis/superposition.js';
import { createMemberEstimator, findLargestRatio } from '../../optimization/estimators.js';
import { SLACK_RATIO } from '../../optimization/evaluation.js';
import { describeSectionProblem } from '../../optimization/sectionVariables.js';
import { getSection } from '../../sections/library.js';
import { isHollowSection } from '../../sections/selection.js';
import { checkMember } from '../../standards/memberChecks.js';
import { analyzePurlins } from '../purlins/analysis.js';
import { analyzeTruss } from './analysis.js';
import { createDesignMemberFactory, createTrussPurlinLayout } from './designMembers.js';
import { createTrussGeometry } from './geometry.js';
import { TRUSS_SECTION_FAMILIES } from './inputs.js';

const WEB_GROUPS = ['diagonals', 'verticals'];
const CHORD_GROUPS = ['topChord', 'bottomChord'];

// Joints are not checked, so the search keeps to proportions that the joint rules of AISC 360-16 chapter K cover. The
// lightest members alone would be wide, thin chords whose faces yield under narrow web members.
const MAXIMUM_WALL_SLENDERNESS = { rectangularHss: 35, roundHss: 50 };
const MINIMUM_WIDTH_RATIO = 0.35;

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
  return function estimateRatio(groupId, sectionId, limit) {
    if (groupId === 'purlins') return estimatePurlins(groupId, sectionId, limit);
    return findLargestRatio(
      members,
      groupId,
      ({ member, demands }) => checkMember(createDesignMember(member, sectionId), demands),
      limit,
    );
  };
}

function getChordWallRatio({ webConnection }, groupId, section) {
  const takesDirectJoints = webConnection === 'direct' && CHORD_GROUPS.includes(groupId) && isHollowSection(section);
  return takesDirectJoints ? section.width / section.nominal.t / MAXIMUM_WALL_SLENDERNESS[section.shape] : 0;
}

/** A web tube must be no wider than its chord, and no web member much narrower than a hollow chord. */
function getWidthRatio(web, chord) {
  return Math.max(
    SLACK_RATIO,
    isHollowSection(web) ? web.width / chord.width : 0,
    isHollowSection(chord) ? (MINIMUM_WIDTH_RATIO * chord.width) / web.width : 0,
  );
}

/** Lists the width ratios of the directly welded joints by name, except where the user locked both groups. */
function listJointRatios({ webConnection, sections }, groupIds, lockedGroupIds) {
  const ratios = {};
  if (webConnection !== 'direct') return ratios;
  for (const webId of WEB_GROUPS.filter((groupId) => groupIds.includes(groupId))) {
    for (const chordId of CHORD_GROUPS) {
      if (lockedGroupIds.includes(webId) && lockedGroupIds.includes(chordId)) continue;
      ratios[`${webId} on ${chordId}`] = getWidthRatio(getSection(sections[webId]), getSection(sections[chordId]));
    }
  }
  return ratios;
}

export const trussSizing = {
  families: TRUSS_SECTION_FAMILIES,
  createEstimator,
  getSectionRatio: getChordWallRatio,
  describeProblem(result, options) {
    const problem = describeSectionProblem(trussSizing, result, options);
    const groupIds = result.groups.map((group) => group.groupId);
    const listFitRatios = (inputs) => ({
      ...problem.listFitRatios(inputs),
      ...listJointRatios(inputs, groupIds, options.lockedGroupIds ?? []),
    });
    return { ...problem, listFitRatios };
  },
};
