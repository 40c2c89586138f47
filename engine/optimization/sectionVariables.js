// The sizing problem of a calculator whose variables are the library sections in `inputs.sections`.
import { PURLIN_SECTION_FAMILIES } from '../calculators/purlins/inputs.js';
import { getSection, listSectionIds } from '../sections/library.js';
import { sumBy } from '../utils/numbers.js';
import { SLACK_RATIO } from './evaluation.js';

/** The `family` option that allows every family of each group. */
export const ANY_FAMILY = 'any';

// The fit ratio of a section outside the selected family. Any value above 1 makes the design unacceptable.
const WRONG_FAMILY_RATIO = 2;

/** The selected `family` is for the frame, so the purlins keep their own. */
function listAllowedFamilies(families, groupId, section, family) {
  if (groupId === 'purlins') return family === ANY_FAMILY ? PURLIN_SECTION_FAMILIES : [section.family];
  if (family === ANY_FAMILY) return families;
  return [families.includes(family) ? family : section.family];
}

/**
 * `families` are those that every group but the purlins offers. `createEstimator(inputs, windCaseIds)` analyses once.
 * The optional `getSectionRatio(inputs, groupId, section)` is above 1 for a section that the group must not use.
 */
export function describeSectionProblem(
  { families, createEstimator, getSectionRatio = () => 0 },
  result,
  { family, depthLimit = Infinity, lockedGroupIds = [], anyFamilyGroupIds = [] },
) {
  const sectionGroups = result.groups.filter((group) => group.sectionId);
  const freeGroups = sectionGroups.filter(({ groupId }) => !lockedGroupIds.includes(groupId));
  const getGroupSection = (inputs, groupId) => getSection(inputs.sections[groupId]);
  const getAllowedFamilies = (inputs, groupId) =>
    listAllowedFamilies(
      families,
      groupId,
      getGroupSection(inputs, groupId),
      anyFamilyGroupIds.includes(groupId) ? ANY_FAMILY : family,
    );

  const getLimitRatio = (inputs, groupId, section) =>
    Math.max(SLACK_RATIO, section.depth / depthLimit, getSectionRatio(inputs, groupId, section));

  function listVariables(inputs, windCaseIds) {
    const estimate = createEstimator(inputs, windCaseIds);
    return freeGroups.map(({ groupId }) => {
      const { id, mass } = getGroupSection(inputs, groupId);
      const candidates = listSectionIds(getAllowedFamilies(inputs, groupId))
        .map(getSection)
        .filter((section) => getLimitRatio(inputs, groupId, section) <= 1)
        .sort((first, second) => first.mass - second.mass)
        .map((section) => ({
          section,
          inertias: [section.Ix, section.Iy],
          changes: { [`sections.${groupId}`]: section.id },
        }));
      return {
        groupId,
        lighter: candidates.filter(({ section }) => section.mass < mass).reverse(),
        current: candidates.find(({ section }) => section.id === id),
        heavier: candidates.filter(({ section }) => section.mass >= mass && section.id !== id),
        estimateRatio: ({ section }, limit) => estimate(groupId, section.id, limit),
      };
    });
  }

  function listFitRatios(inputs) {
    return Object.fromEntries(
      freeGroups.map(({ groupId }) => {
        const section = getGroupSection(inputs, groupId);
        const isInFamily = getAllowedFamilies(inputs, groupId).includes(section.family);
        return [groupId, isInFamily ? getLimitRatio(inputs, groupId, section) : WRONG_FAMILY_RATIO];
      }),
    );
  }

  return {
    listVariables,
    listFitRatios,
    getMass: (inputs) => sumBy(sectionGroups, ({ groupId, length }) => length * getGroupSection(inputs, groupId).mass),
  };
}
