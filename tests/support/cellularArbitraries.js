import { getDefaultInputs } from '@saoek/engine';
import { BRACING_TYPES, END_SUPPORTS, PARENT_SECTION_FAMILIES } from '@saoek/engine/calculators/cellular/inputs.js';
import { STEEL_GRADES } from '@saoek/engine/sections/grades.js';
import { getSection, listSectionIds } from '@saoek/engine/sections/library.js';
import fc from 'fast-check';
import { generateDecimal } from './arbitraries';

const variant = fc.oneof(
  fc.record({
    method: fc.constant('dg31'),
    openingShape: fc.constant('circular'),
    spacingRatio: generateDecimal(1.05, 1.55),
  }),
  fc.record({
    method: fc.constant('p355'),
    openingShape: fc.constant('circular'),
    spacingRatio: generateDecimal(1.35, 2),
  }),
  fc.record({ method: fc.constant('dg31'), openingShape: fc.constant('hexagonal'), spacingRatio: fc.constant(1.4) }),
);
const load = fc.oneof(generateDecimal(0, 10), generateDecimal(0, 499));
const pointLoad = fc.record({ fraction: generateDecimal(0.05, 0.95), deadLoad: load, liveLoad: load });

/** Generates inputs on both sides of the geometric limits, so `validateInputs` refuses some of them. */
export const cellularCandidates = fc
  .record({
    variant,
    sizeRatio: generateDecimal(0.5, 1.4),
    postSlenderness: generateDecimal(9, 31),
    points: fc.oneof(fc.constant([]), fc.array(pointLoad, { maxLength: 10 })),
    span: fc.oneof(generateDecimal(3, 20), generateDecimal(3, 80)),
    parentSection: fc.constantFrom(...listSectionIds(PARENT_SECTION_FAMILIES)),
    steelGrade: fc.constantFrom(...STEEL_GRADES),
    cutAngle: fc.oneof(generateDecimal(43, 47), generateDecimal(58, 62)),
    deadLoad: load,
    liveLoad: load,
    includeRegulationFactors: fc.boolean(),
    bracing: fc.constantFrom(...BRACING_TYPES),
    bracingSpacing: generateDecimal(0.3, 80),
    isBracedAtPointLoads: fc.boolean(),
    endSupport: fc.constantFrom(...END_SUPPORTS),
    bearingLength: generateDecimal(40, 500),
  })
  .map(({ variant: { spacingRatio, ...choices }, sizeRatio, postSlenderness, points, ...inputs }) => {
    const { d, tw } = getSection(inputs.parentSection);
    return {
      ...getDefaultInputs('cellular'),
      ...inputs,
      ...choices,
      openingDiameter: sizeRatio * d,
      openingSpacing: spacingRatio * sizeRatio * d,
      openingHeight: sizeRatio * d,
      postWidth: postSlenderness * tw,
      pointLoads: points.map(({ fraction, ...loads }) => ({ ...loads, position: fraction * inputs.span })),
    };
  });
