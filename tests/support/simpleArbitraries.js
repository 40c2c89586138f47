import { getDefaultInputs, validateInputs } from '@saoek/engine';
import { PURLIN_SECTION_FAMILIES } from '@saoek/engine/calculators/purlins/inputs.js';
import { SIMPLE_GROUPS, SIMPLE_SECTION_FAMILIES } from '@saoek/engine/calculators/simple/inputs.js';
import { COLD_FORMED_GRADES } from '@saoek/engine/sections/grades.js';
import fc from 'fast-check';
import { generateDecimal, generateSectionId } from './arbitraries';

const bays = fc.array(generateDecimal(1, 12), { minLength: 1, maxLength: 3 });

/** Generates valid simple structure inputs of up to three bays each way. */
export const simpleInputs = fc
  .record({
    widthBays: bays,
    lengthBays: bays,
    eaveHeight: generateDecimal(2, 8),
    roofShape: fc.constantFrom('gable', 'monoPitch'),
    pitch: generateDecimal(1, 60),
    overhang: fc.oneof(fc.constant(0), generateDecimal(0.01, 2.5)),
    endOverhang: fc.oneof(fc.constant(0), generateDecimal(0.01, 1)),
    enclosure: fc.constantFrom('open', 'enclosed'),
    rafterSpacing: generateDecimal(0.5, 6),
    purlinSpacing: generateDecimal(0.6, 3),
    sagRodCount: fc.integer({ min: 0, max: 4 }),
    sections: fc.record({
      ...Object.fromEntries(SIMPLE_GROUPS.map((groupId) => [groupId, generateSectionId(SIMPLE_SECTION_FAMILIES)])),
      purlins: generateSectionId(PURLIN_SECTION_FAMILIES),
    }),
    coldFormedGrade: fc.constantFrom(...COLD_FORMED_GRADES),
    deadLoad: generateDecimal(0, 1),
    superimposedDeadLoad: generateDecimal(0, 1),
    liveLoad: generateDecimal(0, 2),
    province: fc.constantFrom('bangkok', 'chiang-mai', 'songkhla'),
  })
  .map((inputs) => ({ ...getDefaultInputs('simple'), ...inputs }))
  .filter((inputs) => validateInputs('simple', inputs).issues.length === 0);
