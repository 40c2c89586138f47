import { z } from 'zod';
import { COMBINATION_SETS } from '../../loads/combinations.js';
import { DEFLECTION_LIMITS, ROOFING_TYPES } from '../../loads/roofing.js';
import { defaultWindInputs, refineWindInputs, windFields } from '../../loads/windSite.js';
import { STEEL_GRADES } from '../../sections/grades.js';
import { listSectionIds } from '../../sections/library.js';
import { addIssue, defineInteger, defineNumber } from '../../validation.js';
import { purlinFields, purlinSectionId } from '../purlins/inputs.js';

export const TRUSS_TYPES = ['pratt', 'howe', 'warren', 'fink'];
export const ROOF_SHAPES = ['gable', 'monoPitch', 'parallelChord'];
export const WEB_CONNECTIONS = ['direct', 'gusset'];
export const TRUSS_GROUPS = ['topChord', 'bottomChord', 'diagonals', 'verticals'];
export const TRUSS_SECTION_FAMILIES = [
  'tube',
  'pipe',
  'angle',
  'doubleAngle',
  'lippedChannel',
  'pairedLippedChannel',
  'channel',
  'h',
  'i',
];

const MINIMUM_HEEL_DEPTH = 0.1;
const sectionId = z.enum(listSectionIds(TRUSS_SECTION_FAMILIES));

function refineGeometry({ roofShape, panelCount, heelDepth }, context) {
  if (roofShape !== 'monoPitch' && panelCount % 2 === 1) addIssue(context, 'panelCount', 'evenPanelCount');
  if (heelDepth >= MINIMUM_HEEL_DEPTH) return;
  if (roofShape === 'parallelChord')
    addIssue(context, 'heelDepth', 'minimumTrussDepth', { minimum: MINIMUM_HEEL_DEPTH });
  else if (heelDepth > 0) addIssue(context, 'heelDepth', 'zeroOrAtLeast', { minimum: MINIMUM_HEEL_DEPTH });
}

export const trussSchema = z
  .object({
    span: defineNumber(3, 80),
    pitch: defineNumber(1, 60),
    trussType: z.enum(TRUSS_TYPES),
    roofShape: z.enum(ROOF_SHAPES),
    panelCount: defineInteger(4, 60),
    heelDepth: defineNumber(0, 8),
    overhang: defineNumber(0, 3),
    trussSpacing: defineNumber(0.5, 15),
    sections: z.object({
      ...Object.fromEntries(TRUSS_GROUPS.map((groupId) => [groupId, sectionId])),
      purlins: purlinSectionId,
    }),
    steelGrade: z.enum(STEEL_GRADES),
    webConnection: z.enum(WEB_CONNECTIONS),
    weldLength: defineNumber(40, 1000),
    roofing: z.enum(Object.keys(ROOFING_TYPES)),
    deadLoad: defineNumber(0, 5),
    superimposedDeadLoad: defineNumber(0, 5),
    liveLoad: defineNumber(0, 10),
    combinationSet: z.enum(COMBINATION_SETS),
    ...windFields,
    eaveHeight: defineNumber(2, 40),
    buildingLength: defineNumber(3, 300),
    purlinSpacing: defineNumber(0.3, 3),
    ...purlinFields,
    bottomBracingSpacing: defineNumber(0.3, 80),
    ceiling: z.enum(Object.keys(DEFLECTION_LIMITS)),
  })
  .superRefine(refineGeometry)
  .superRefine(refineWindInputs);

export const defaultTrussInputs = {
  span: 12,
  pitch: 15,
  trussType: 'pratt',
  roofShape: 'gable',
  panelCount: 8,
  heelDepth: 0.4,
  overhang: 0.6,
  trussSpacing: 5,
  sections: {
    topChord: 'SHS-75x75x4',
    bottomChord: 'SHS-75x75x4',
    diagonals: 'SHS-60x60x2.3',
    verticals: 'SHS-50x50x2.3',
    purlins: 'C-150x65x20x3.2',
  },
  steelGrade: 'SS400',
  coldFormedGrade: 'SSC400',
  webConnection: 'direct',
  weldLength: 150,
  roofing: 'metalSheet',
  deadLoad: ROOFING_TYPES.metalSheet.deadLoad,
  superimposedDeadLoad: 0.1,
  liveLoad: 0.5,
  combinationSet: 'envelope',
  ...defaultWindInputs,
  eaveHeight: 5,
  buildingLength: 30,
  purlinSpacing: 1,
  sagRodCount: 2,
  bottomBracingSpacing: 3,
  ceiling: 'other',
};
