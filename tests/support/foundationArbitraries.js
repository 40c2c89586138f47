import { FOOTING_TYPES, LOAD_COMPONENTS, PILE_TYPES } from '@saoek/engine/calculators/foundation/inputs.js';
import { CONCRETE_GRADES, REBAR_GRADES } from '@saoek/engine/calculators/foundation/materials.js';
import fc from 'fast-check';
import { createSingleFootingInputs } from './foundationInputs';

const generateInteger = (min, max) => fc.integer({ min, max });
const generateOptionalLoad = (limit) => fc.oneof(fc.constant(0), generateInteger(-limit, limit));

function createLoadArbitrary(axial, limit) {
  const lateral = generateOptionalLoad(limit);
  return fc.record({ axial, shearX: lateral, shearY: lateral, momentX: lateral, momentY: lateral });
}

// The column sides always differ, so that a footing without moment still has a long axis.
const footingArbitrary = fc.record({
  type: fc.constantFrom(...FOOTING_TYPES),
  columnSizeX: fc.constantFrom(400, 500, 600),
  columnSizeY: fc.constantFrom(450, 550),
  loads: fc.record({
    dead: createLoadArbitrary(generateInteger(5, 1200), 10),
    live: createLoadArbitrary(generateInteger(0, 500), 5),
    wind: createLoadArbitrary(generateOptionalLoad(80), 25),
  }),
});

export const foundationInputs = fc
  .tuple(
    footingArbitrary,
    fc.record({
      soilCapacity: generateInteger(80, 400),
      depth: fc.constantFrom(0.6, 1, 1.5),
      pileType: fc.constantFrom(...PILE_TYPES),
      pileSize: fc.constantFrom(220, 300, 400),
      pileCompression: generateInteger(350, 800),
      pileTension: fc.constant(100),
      pileLateral: fc.constant(20),
      concreteGrade: fc.constantFrom(...Object.keys(CONCRETE_GRADES)),
      rebarGrade: fc.constantFrom(...Object.keys(REBAR_GRADES)),
      cover: fc.constantFrom(75, 100),
    }),
  )
  .map(([footing, overrides]) => createSingleFootingInputs(footing, overrides));

const extremeLoad = fc.record(
  Object.fromEntries(LOAD_COMPONENTS.map((name) => [name, fc.constantFrom(-20000, -50, 0.01, 50, 20000)])),
  { requiredKeys: [] },
);

/** Valid inputs at the limits of the schema, most of which cannot pass. */
export const extremeFoundationInputs = fc
  .tuple(
    fc.record({
      type: fc.constantFrom(...FOOTING_TYPES),
      columnSizeX: fc.constantFrom(200, 400),
      columnSizeY: fc.constantFrom(200, 400),
      loads: fc.record(
        { dead: extremeLoad.filter((load) => 'axial' in load), live: extremeLoad, wind: extremeLoad },
        { requiredKeys: ['dead'] },
      ),
      locks: fc.record(
        {
          sizeX: fc.constantFrom(400, 10000),
          sizeY: fc.constantFrom(400, 10000),
          thickness: fc.constantFrom(200, 2500),
          pileCount: generateInteger(1, 9),
          pileSpacing: fc.constantFrom(300, 5000),
          barDiameter: fc.constantFrom(12, 32),
          barCountX: fc.constantFrom(2, 150),
        },
        { requiredKeys: [] },
      ),
    }),
    fc.record({
      soilCapacity: fc.constantFrom(5, 2000),
      pressureBasis: fc.constantFrom('net', 'gross'),
      depth: fc.constantFrom(0.3, 5),
      pileSize: fc.constantFrom(150, 1000),
      pileCompression: fc.constantFrom(5, 10000),
      pileTension: fc.constantFrom(0, 5000),
      pileLateral: fc.constantFrom(0, 1000),
      cover: fc.constantFrom(75, 100),
    }),
  )
  .map(([footing, overrides]) => createSingleFootingInputs(footing, overrides));
