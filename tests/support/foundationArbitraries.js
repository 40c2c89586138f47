import { FOOTING_TYPES, PILE_TYPES } from '@saoek/engine/calculators/foundation/inputs.js';
import { CONCRETE_GRADES, REBAR_GRADES } from '@saoek/engine/calculators/foundation/materials.js';
import fc from 'fast-check';
import { createSingleFootingInputs } from './foundationInputs';

const between = (min, max) => fc.integer({ min, max });
const optionalLoad = (limit) => fc.oneof(fc.constant(0), between(-limit, limit));

function createLoadArbitrary(axial, limit) {
  const lateral = optionalLoad(limit);
  return fc.record({ axial, shearX: lateral, shearY: lateral, momentX: lateral, momentY: lateral });
}

// The column sides always differ, so that a footing without moment still has a long axis.
const footingArbitrary = fc.record({
  type: fc.constantFrom(...FOOTING_TYPES),
  columnSizeX: fc.constantFrom(400, 500, 600),
  columnSizeY: fc.constantFrom(450, 550),
  loads: fc.record({
    dead: createLoadArbitrary(between(5, 1200), 10),
    live: createLoadArbitrary(between(0, 500), 5),
    wind: createLoadArbitrary(optionalLoad(80), 25),
  }),
});

export const foundationInputs = fc
  .tuple(
    footingArbitrary,
    fc.record({
      soilCapacity: between(80, 400),
      depth: fc.constantFrom(0.6, 1, 1.5),
      pileType: fc.constantFrom(...PILE_TYPES),
      pileSize: fc.constantFrom(220, 300, 400),
      pileCompression: between(350, 800),
      pileTension: fc.constant(100),
      pileLateral: fc.constant(20),
      concreteGrade: fc.constantFrom(...Object.keys(CONCRETE_GRADES)),
      rebarGrade: fc.constantFrom(...Object.keys(REBAR_GRADES)),
      cover: fc.constantFrom(75, 100),
    }),
  )
  .map(([footing, overrides]) => createSingleFootingInputs(footing, overrides));
