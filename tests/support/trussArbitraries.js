import { getDefaultInputs } from '@saoek/engine';
import { PURLIN_SECTION_FAMILIES } from '@saoek/engine/calculators/purlins/inputs.js';
import {
  ROOF_SHAPES,
  TRUSS_GROUPS,
  TRUSS_SECTION_FAMILIES,
  TRUSS_TYPES,
} from '@saoek/engine/calculators/truss/inputs.js';
import { STEEL_GRADES } from '@saoek/engine/sections/grades.js';
import { listSectionIds } from '@saoek/engine/sections/library.js';
import fc from 'fast-check';

/** Generates multiples of 0.01 from `minimum` to `maximum`, evenly spread. */
export function generateDecimal(minimum, maximum) {
  return fc.integer({ min: Math.round(minimum * 100), max: Math.round(maximum * 100) }).map((value) => value / 100);
}

export function generateSectionId(families) {
  return fc.constantFrom(...families).chain((family) => fc.constantFrom(...listSectionIds([family])));
}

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
