import { getCalculator } from '../calculators/registry.js';
import { calculateProject } from '../project.js';
import { getSection } from '../sections/library.js';

/**
 * Rates candidate sections for one group of valid `inputs`, at the present forces. Returns null if the design has no
 * member in that group.
 */
export function createSectionRater(tool, inputs, groupId) {
  const group = calculateProject(tool, inputs).groups.find((candidate) => candidate.groupId === groupId);
  if (!group) return null;
  const estimate = getCalculator(tool).sizing.createEstimator(inputs);
  return {
    /** Returns the group's `ratio` with `sectionId`, and the `massChange` in kg. */
    rateSection: (sectionId) => ({
      ratio: estimate(groupId, sectionId, Infinity),
      massChange: group.length * (getSection(sectionId).mass - getSection(group.sectionId).mass),
    }),

    /** Returns the sections that pass, lightest first, followed by the others in their given order. */
    rankSections(sectionIds) {
      const passingIds = sectionIds.filter((sectionId) => estimate(groupId, sectionId, 1) <= 1);
      return [
        ...passingIds.sort((first, second) => getSection(first).mass - getSection(second).mass),
        ...sectionIds.filter((sectionId) => !passingIds.includes(sectionId)),
      ];
    },
  };
}
