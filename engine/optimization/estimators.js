// An estimator is `estimate(groupId, sectionId, limit)`: the ratio of a group with another section, at the forces of one
// analysis. It may stop early once the ratio exceeds `limit`.
import { checkAnalyzedMember } from '../calculators/analyzedMember.js';
import { selectSection } from '../sections/selection.js';

/** Returns the largest ratio that `checkItem` gives for the `items` whose `member` is in the group. */
export function findLargestRatio(items, groupId, checkItem, limit) {
  let largest = 0;
  for (const item of items) {
    if (largest > limit) break;
    if (item.member.groupId === groupId) largest = Math.max(largest, ...checkItem(item).map((check) => check.ratio));
  }
  return largest;
}

/** Returns the estimator of analysed members (analyzedMember.js). */
export function createMemberEstimator(inputs, analyzedMembers) {
  return function estimateRatio(groupId, sectionId, limit) {
    const trial = selectSection(inputs, sectionId);
    return findLargestRatio(analyzedMembers, groupId, (analyzed) => checkAnalyzedMember(analyzed, trial), limit);
  };
}
