import { getDefaultInputs } from '@saoek/engine';
import { BASE_TYPES, FLANGE_THICKNESSES, PLATE_GRADES, WEB_THICKNESSES } from '@saoek/engine/calculators/peb/inputs.js';
import fc from 'fast-check';
import { generateDecimal } from './arbitraries';

const webDepth = fc.integer({ min: 150, max: 2500 });
const plateFields = {
  webThickness: fc.constantFrom(...WEB_THICKNESSES),
  flangeWidth: fc.integer({ min: 100, max: 600 }),
  flangeThickness: fc.constantFrom(...FLANGE_THICKNESSES),
};

const taperedMember = fc.record({
  startWebDepth: webDepth,
  segments: fc
    .constantFrom([0], [0, 10], [0, 50], [0, 33, 67], [0, 66, 90])
    .chain((starts) =>
      fc.tuple(
        ...starts.map((start) =>
          fc.record({ startPercent: fc.constant(start), endWebDepth: webDepth, ...plateFields }),
        ),
      ),
    ),
});

/** Generates valid portal frame inputs over the whole range of the schema. */
export const pebInputs = fc
  .record({
    span: generateDecimal(3, 80),
    pitch: generateDecimal(1, 60),
    eaveHeight: generateDecimal(2, 30),
    baySpacing: generateDecimal(2, 15),
    buildingLength: generateDecimal(3, 300),
    baseType: fc.constantFrom(...BASE_TYPES),
    interiorColumnCount: fc.integer({ min: 0, max: 3 }),
    column: taperedMember,
    rafter: taperedMember,
    interiorColumn: fc.record({ webDepth, ...plateFields }),
    steelGrade: fc.constantFrom(...PLATE_GRADES),
    deadLoad: generateDecimal(0, 5),
    superimposedDeadLoad: generateDecimal(0, 5),
    liveLoad: generateDecimal(0, 10),
    province: fc.constantFrom('bangkok', 'chiang-mai', 'songkhla'),
    purlinSpacing: generateDecimal(0.3, 3),
    girtSpacing: generateDecimal(0.3, 30),
    rafterBraceSpacing: generateDecimal(0.3, 80),
    columnBraceSpacing: generateDecimal(0.3, 30),
  })
  .map((inputs) => ({ ...getDefaultInputs('peb'), ...inputs }));
