import { z } from 'zod';
import { COMBINATION_SETS } from '../../loads/combinations.js';
import { MAXIMUM_FREE_ROOF_PITCH } from '../../loads/freeRoofWind.js';
import { DEFLECTION_LIMITS, ROOFING_TYPES } from '../../loads/roofing.js';
import { refineWindInputs, windFields } from '../../loads/windSite.js';
import { STEEL_GRADES } from '../../sections/grades.js';
import { COLD_FORMED_FAMILIES, listSectionIds } from '../../sections/library.js';
import { countIntervals, ROUND_OFF_TOLERANCE, sumBy } from '../../utils/numbers.js';
import { addIssue, defineNumber } from '../../validation.js';
import { purlinFields, purlinSectionId } from '../purlins/inputs.js';

export const SIMPLE_ROOF_SHAPES = ['gable', 'monoPitch'];
export const ENCLOSURES = ['open', 'enclosed'];
export const SIMPLE_SECTION_FAMILIES = ['tube', ...COLD_FORMED_FAMILIES, 'h', 'i', 'channel', 'pipe'];

/** In the order of the load path, from the ground up. */
export const SIMPLE_GROUPS = ['columns', 'eavesBeams', 'tieBeams', 'kingPosts', 'ridgeBeam', 'rafters', 'purlins'];
const GABLE_ONLY_GROUPS = ['tieBeams', 'kingPosts', 'ridgeBeam'];

/** The largest number of bays across the ridge and along it. */
export const BAY_COUNT_LIMITS = { widthBays: 4, lengthBays: 10 };
export const MINIMUM_PLAN_SIZE = 3;
export const EAVE_HEIGHT_LIMITS = [2, 8];

const sectionId = z.enum(listSectionIds(SIMPLE_SECTION_FAMILIES));

/** Returns the groups that have members under a roof of `roofShape`. */
export function listSimpleGroups(roofShape) {
  return SIMPLE_GROUPS.filter((groupId) => roofShape === 'gable' || !GABLE_ONLY_GROUPS.includes(groupId));
}

function defineBays(maximum) {
  return z.array(defineNumber(1, 12)).refine((bays) => bays.length >= 1 && bays.length <= maximum, {
    message: 'bayCount',
    params: { maximum },
  });
}

function refineGeometry(inputs, context) {
  const { lengthBays, rafterSpacing, endOverhang, enclosure, pitch } = inputs;
  for (const path of Object.keys(BAY_COUNT_LIMITS)) {
    const total = sumBy(inputs[path], (bay) => bay);
    if (total < MINIMUM_PLAN_SIZE - ROUND_OFF_TOLERANCE)
      addIssue(context, path, 'minimumPlanSize', { minimum: MINIMUM_PLAN_SIZE });
  }
  if (enclosure === 'open' && pitch > MAXIMUM_FREE_ROOF_PITCH) {
    addIssue(context, 'pitch', 'openRoofPitch', { maximum: MAXIMUM_FREE_ROOF_PITCH });
  }
  const endSpans = [lengthBays[0], lengthBays.at(-1)].map((bay) => bay / countIntervals(bay, rafterSpacing));
  const maximum = Math.floor(100 * Math.min(...endSpans) + ROUND_OFF_TOLERANCE) / 100;
  if (endOverhang > maximum) addIssue(context, 'endOverhang', 'endOverhangTooLong', { maximum });
}

export const simpleSchema = z
  .object({
    widthBays: defineBays(BAY_COUNT_LIMITS.widthBays),
    lengthBays: defineBays(BAY_COUNT_LIMITS.lengthBays),
    eaveHeight: defineNumber(...EAVE_HEIGHT_LIMITS),
    roofShape: z.enum(SIMPLE_ROOF_SHAPES),
    pitch: defineNumber(1, 60),
    overhang: defineNumber(0, 2.5),
    endOverhang: defineNumber(0, 2),
    enclosure: z.enum(ENCLOSURES),
    rafterSpacing: defineNumber(0.5, 6),
    purlinSpacing: defineNumber(0.25, 3),
    ...purlinFields,
    sections: z.object({
      ...Object.fromEntries(SIMPLE_GROUPS.map((groupId) => [groupId, sectionId])),
      purlins: purlinSectionId,
    }),
    steelGrade: z.enum(STEEL_GRADES),
    roofing: z.enum(Object.keys(ROOFING_TYPES)),
    deadLoad: defineNumber(0, 5),
    superimposedDeadLoad: defineNumber(0, 5),
    liveLoad: defineNumber(0, 10),
    combinationSet: z.enum(COMBINATION_SETS),
    ...windFields,
    ceiling: z.enum(Object.keys(DEFLECTION_LIMITS)),
  })
  .superRefine(refineGeometry)
  .superRefine(refineWindInputs);
