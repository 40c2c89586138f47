import { getCalculator } from '../calculators/registry.js';
import { calculateProject } from '../project.js';
import { getSection } from '../sections/library.js';

/**
 * Returns `rate(sectionId)` for one group of valid `inputs`, or null if the design has no member in that group. It
 * gives the group's `ratio` with that section at the present forces, and the `massChange` in kg.
 */
export function createSectionRater(tool, inputs, groupId) {
  const group = calculateProject(tool, inputs).groups.find((candidate) => candidate.groupId === groupId);
  if (!group) return null;
  const estimate = getCalculator(tool).sizing.createEstimator(inputs);
  return (sectionId) => ({
    ratio: estimate(groupId, sectionId, Infinity),
    massChange: group.length * (getSection(sectionId).mass - getSection(group.sectionId).mass),
  });
}
