import { getDefaultInputs } from '@saoek/engine';
import { PURLIN_SECTION_FAMILIES } from '@saoek/engine/calculators/purlins/inputs.js';
import {
  ROOF_SHAPES,
  TRUSS_GROUPS,
  TRUSS_SECTION_FAMILIES,
  TRUSS_TYPES,
} from '@saoek/engine/calculators/truss/inputs.js';
import { STEEL_GRADES } from '@saoek/engine/sections/grades.js';
import fc from 'fast-check';
import { generateDecimal, generateSectionId } from './arbitraries';

/** Generates valid truss inputs over the whole range of the schema. */
export const trussInputs = fc
  .record({
    span: generateDecimal(3, 80),
    pitch: generateDecimal(1, 60),
    trussType: fc.constantFrom(...TRUSS_TYPES),
    roofShape: fc.constantFrom(...ROOF_SHAPES),
    panelCount: fc.integer({ min: 2, max: 30 }).map((halfCount) => 2 * halfCount),
    heelDepth: fc.oneof(fc.constant(0), generateDecimal(0.1, 8)),
    overhang: fc.oneof(fc.constant(0), generateDecimal(0.01, 3)),
    trussSpacing: generateDecimal(0.5, 15),
    sections: fc.record({
      ...Object.fromEntries(TRUSS_GROUPS.map((groupId) => [groupId, generateSectionId(TRUSS_SECTION_FAMILIES)])),
      purlins: generateSectionId(PURLIN_SECTION_FAMILIES),
    }),
    steelGrade: fc.constantFrom(...STEEL_GRADES),
    webConnection: fc.constantFrom('direct', 'gusset'),
    deadLoad: generateDecimal(0, 5),
    superimposedDeadLoad: generateDecimal(0, 5),
    liveLoad: generateDecimal(0, 10),
    province: fc.constantFrom('bangkok', 'chiang-mai', 'songkhla'),
    eaveHeight: generateDecimal(2, 40),
    buildingLength: generateDecimal(3, 300),
    purlinSpacing: generateDecimal(0.3, 3),
    bottomBracingSpacing: generateDecimal(0.3, 80),
  })
  .filter(({ roofShape, heelDepth }) => roofShape !== 'parallelChord' || heelDepth > 0)
  .map((inputs) => ({ ...getDefaultInputs('truss'), ...inputs }));
