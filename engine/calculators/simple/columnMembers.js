// Columns are designed by the effective length method of AISC 360-16 Appendix 7: first-order moments, with a notional
// load, are amplified for the sway of the frame in each direction. Forces are in N and mm.
import { listMemberDemands } from '../../analysis/superposition.js';
import { createCheck } from '../../checks.js';
import { findMaximumBy, MM_PER_M, sumBy } from '../../utils/numbers.js';
import { CANTILEVER_LENGTH_FACTOR, measureDeflection } from '../analyzedMember.js';
import { describeMember } from './beamMembers.js';

/** The drift limit is the column height over this divisor. */
export const DRIFT_DIVISOR = 150;

const NOTIONAL_LOAD_FACTOR = 0.002;
const MAXIMUM_SWAY_AMPLIFIER = 1.5;

function getSwayAmplifier({ axialForce, bucklingLoad }, steps) {
  const B2 = axialForce < bucklingLoad ? 1 / (1 - axialForce / bucklingLoad) : Infinity;
  const values = steps && { P_story: axialForce, P_e: bucklingLoad };
  if (B2 < Infinity) steps?.add('swayAmplifier', 'B_2 = 1 / (1 - P_story / P_e)', values, B2, '', 'AISC A-8-6');
  return B2;
}

/** Returns the total `axialForce` and `bucklingLoad` of `columns`, which sway together, for each combination. */
function listStoryLoads(columns, inertiaKey) {
  const bucklingLoad = sumBy(
    columns,
    ({ member }) => (Math.PI ** 2 * member.material.E * member.section[inertiaKey]) / member.lengthX ** 2,
  );
  return columns[0].demands.map(({ combination }, index) => ({
    combination,
    axialForce: sumBy(columns, ({ demands }) => demands[index].compression),
    bucklingLoad,
  }));
}

function describeColumn(inputs, { columnHeights }, { lengthFrames, crossFrames }, xIndex, zIndex) {
  const [plane, memberIndex] = [crossFrames[zIndex], inputs.widthBays.length + xIndex];
  const [minorPlane, minorMemberIndex] = [lengthFrames[xIndex], inputs.lengthBays.length + zIndex];
  const height = columnHeights[xIndex];
  const column = describeMember(inputs, 'columns', plane, memberIndex, CANTILEVER_LENGTH_FACTOR * height);
  const drift = { clause: 'AISC L3', length: height * MM_PER_M, divisor: DRIFT_DIVISOR };
  return {
    ...column,
    member: { ...column.member, bracedLengthX: drift.length, bracedLengthY: drift.length },
    deflections: [
      { ...measureDeflection(plane, memberIndex, 'wind', 1), ...drift, checkName: 'driftAcross', axis: 'x' },
      { ...measureDeflection(minorPlane, minorMemberIndex, 'wind', 1), ...drift, checkName: 'driftAlong', axis: 'y' },
    ],
    minorPlane,
    minorMemberIndex,
  };
}

/** Returns `column` with second-order moments about both axes, and the `stories` that amplify them. */
function amplifyColumn(column, stories) {
  const { minorPlane, minorMemberIndex, member } = column;
  const minorDemands = listMemberDemands(minorPlane.frame, minorPlane.strength, minorMemberIndex);
  const demands = column.demands.map((demand, index) => {
    const notionalMoment = NOTIONAL_LOAD_FACTOR * demand.compression * member.bracedLengthX;
    const majorAmplifier = getSwayAmplifier(stories.across[index]);
    const minorMoment = Math.max(minorDemands[index].sagging, minorDemands[index].hogging);
    // The sign of a column's moment has no effect on its strength, so both signs are checked as sagging.
    return {
      ...demand,
      sagging: majorAmplifier * (Math.max(demand.sagging, demand.hogging) + notionalMoment),
      hogging: 0,
      minorMoment: getSwayAmplifier(stories.along[index]) * (minorMoment + notionalMoment),
    };
  });
  return { ...column, demands, stories };
}

export function listColumnMembers(inputs, geometry, planes) {
  const { gridXs, gridZs } = geometry;
  const lines = gridXs.map((_x, xIndex) =>
    gridZs.map((_z, zIndex) => describeColumn(inputs, geometry, planes, xIndex, zIndex)),
  );
  const acrossStories = gridZs.map((_, zIndex) =>
    listStoryLoads(
      lines.map((line) => line[zIndex]),
      'Ix',
    ),
  );
  return lines.flatMap((line) => {
    const along = listStoryLoads(line, 'Iy');
    return line.map((column, zIndex) => amplifyColumn(column, { across: acrossStories[zIndex], along }));
  });
}

function findGoverningStory({ stories }) {
  return findMaximumBy([...stories.across, ...stories.along], (story) => story.axialForce / story.bucklingLoad);
}

/** The effective length method holds only up to MAXIMUM_SWAY_AMPLIFIER. */
export function checkColumnSway(column) {
  const story = findGoverningStory(column);
  const amplifier = getSwayAmplifier(story);
  return createCheck({
    memberId: column.member.id,
    groupId: 'columns',
    checkName: 'swayStability',
    clause: 'AISC A-7',
    // Comparing P/Pe instead of B2 gives a ratio of 0 to an unloaded frame.
    demand: story.axialForce / story.bucklingLoad,
    capacity: 1 - 1 / MAXIMUM_SWAY_AMPLIFIER,
    unit: '',
    combination: story.combination,
    cause: amplifier === Infinity ? 'buckling' : undefined,
  });
}

export function recordColumnSwaySteps(column, check, steps) {
  const story = findGoverningStory(column);
  getSwayAmplifier(story, steps);
  const values = { P_story: story.axialForce, P_e: story.bucklingLoad, B_max: MAXIMUM_SWAY_AMPLIFIER };
  steps.add('ratio', 'u = P_story / P_e / (1 - 1 / B_max)', values, check.demand / check.capacity, '', 'AISC A-7');
}

/** Records the amplifiers that the moments of `combination` hold: across the ridge, then along it. */
export function recordSwayAmplifiers({ stories }, combination, steps) {
  for (const storyLoads of [stories.across, stories.along]) {
    const story = storyLoads.find((candidate) => candidate.combination === combination);
    if (story) getSwayAmplifier(story, steps);
  }
}
