import { z } from 'zod';
import { COMBINATION_SETS } from '../../loads/combinations.js';
import { DEFLECTION_LIMITS, ROOFING_TYPES } from '../../loads/roofing.js';
import { defaultWindInputs, refineWindInputs, windFields } from '../../loads/windSite.js';
import { addIssue, defineInteger, defineNumber } from '../../validation.js';
import { purlinFields, purlinSectionId } from '../purlins/inputs.js';

export const BASE_TYPES = ['pinned', 'fixed'];
export const MAXIMUM_SEGMENT_COUNT = 3;
export const MAXIMUM_INTERIOR_COLUMN_COUNT = 3;

/** The weldable plate grades within Design Guide 25's limit of 380 MPa. */
export const PLATE_GRADES = ['SS400', 'SM400', 'SM490', 'SM520', 'A36', 'A572-50'];

/** Stock plate thicknesses in mm. */
export const WEB_THICKNESSES = [4, 4.5, 5, 6, 8, 9, 10, 12, 16];
export const FLANGE_THICKNESSES = [5, 6, 8, 9, 10, 12, 14, 16, 19, 20, 22, 25, 28, 32, 38];

/** The least length of a segment, in percent of its member. */
export const MINIMUM_SEGMENT_PERCENT = 10;

const webDepth = defineNumber(150, 2500);
const plateFields = {
  webThickness: z.literal(WEB_THICKNESSES),
  flangeWidth: defineNumber(100, 600),
  flangeThickness: z.literal(FLANGE_THICKNESSES),
};

// A column starts at its base and a rafter at the knee. A segment starts at the web depth at which the last one ends.
const taperedMember = z.object({
  startWebDepth: webDepth,
  segments: z
    .array(z.object({ startPercent: defineInteger(0, 90), endWebDepth: webDepth, ...plateFields }))
    .min(1)
    .max(MAXIMUM_SEGMENT_COUNT),
});

function refineSplices(inputs, context) {
  for (const memberName of ['column', 'rafter']) {
    inputs[memberName].segments.forEach(({ startPercent }, index, segments) => {
      const minimum = index === 0 ? 0 : segments[index - 1].startPercent + MINIMUM_SEGMENT_PERCENT;
      const path = `${memberName}.segments.${index}.startPercent`;
      if (index === 0 && startPercent !== 0) addIssue(context, path, 'invalidValue');
      else if (startPercent < minimum) addIssue(context, path, 'spliceTooClose', { minimum });
    });
  }
}

export const pebSchema = z
  .object({
    span: defineNumber(3, 80),
    pitch: defineNumber(1, 60),
    eaveHeight: defineNumber(2, 30),
    baySpacing: defineNumber(2, 15),
    buildingLength: defineNumber(3, 300),
    baseType: z.enum(BASE_TYPES),
    interiorColumnCount: defineInteger(0, MAXIMUM_INTERIOR_COLUMN_COUNT),
    column: taperedMember,
    rafter: taperedMember,
    interiorColumn: z.object({ webDepth, ...plateFields }),
    sections: z.object({ purlins: purlinSectionId }),
    steelGrade: z.enum(PLATE_GRADES),
    roofing: z.enum(Object.keys(ROOFING_TYPES)),
    deadLoad: defineNumber(0, 5),
    wallDeadLoad: defineNumber(0, 2),
    superimposedDeadLoad: defineNumber(0, 5),
    liveLoad: defineNumber(0, 10),
    combinationSet: z.enum(COMBINATION_SETS),
    ...windFields,
    purlinSpacing: defineNumber(0.3, 3),
    ...purlinFields,
    girtSpacing: defineNumber(0.3, 30),
    rafterBraceSpacing: defineNumber(0.3, 80),
    columnBraceSpacing: defineNumber(0.3, 30),
    ceiling: z.enum(Object.keys(DEFLECTION_LIMITS)),
    driftLimit: defineNumber(60, 500),
  })
  .superRefine(refineSplices)
  .superRefine(refineWindInputs);

export const defaultPebInputs = {
  span: 24,
  pitch: 6,
  eaveHeight: 7,
  baySpacing: 6,
  buildingLength: 48,
  baseType: 'pinned',
  interiorColumnCount: 0,
  column: {
    startWebDepth: 300,
    segments: [{ startPercent: 0, endWebDepth: 800, webThickness: 5, flangeWidth: 200, flangeThickness: 10 }],
  },
  rafter: {
    startWebDepth: 800,
    segments: [
      { startPercent: 0, endWebDepth: 450, webThickness: 5, flangeWidth: 200, flangeThickness: 10 },
      { startPercent: 40, endWebDepth: 500, webThickness: 4.5, flangeWidth: 180, flangeThickness: 8 },
    ],
  },
  interiorColumn: { webDepth: 250, webThickness: 5, flangeWidth: 220, flangeThickness: 10 },
  sections: { purlins: 'C-200x75x20x3.2' },
  steelGrade: 'SM490',
  coldFormedGrade: 'SSC400',
  roofing: 'metalSheet',
  deadLoad: ROOFING_TYPES.metalSheet.deadLoad,
  wallDeadLoad: 0.08,
  superimposedDeadLoad: 0.1,
  liveLoad: 0.5,
  combinationSet: 'envelope',
  ...defaultWindInputs,
  purlinSpacing: 1.25,
  sagRodCount: 2,
  girtSpacing: 1.5,
  rafterBraceSpacing: 2.5,
  columnBraceSpacing: 3,
  ceiling: 'none',
  driftLimit: 100,
};
