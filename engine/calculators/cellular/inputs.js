import { z } from 'zod';
import { DEFLECTION_LIMITS } from '../../loads/roofing.js';
import { STEEL_GRADES } from '../../sections/grades.js';
import { listSectionIds } from '../../sections/library.js';
import { defineInteger, defineNumber } from '../../validation.js';
import { refineGeometry } from './geometryLimits.js';

export const OPENING_SHAPES = ['circular', 'hexagonal'];
export const DESIGN_METHODS = ['dg31', 'p355'];
export const BRACING_TYPES = ['continuous', 'intervals'];
export const END_SUPPORTS = ['seated', 'webConnection'];
export const MAXIMUM_POINT_LOAD_COUNT = 10;

// The tee equations assume parallel flanges, which the tapered-flange I-shapes do not have.
export const PARENT_SECTION_FAMILIES = ['h'];

/** Span divisors of the 2567 notification, clause 8: a floor, or a roof by its ceiling type. */
export const BEAM_DEFLECTION_LIMITS = { floor: { live: 360, total: 240 }, ...DEFLECTION_LIMITS };

const pointLoad = z.object({
  position: defineNumber(0, 80),
  deadLoad: defineNumber(0, 2000),
  liveLoad: defineNumber(0, 2000),
});

export const cellularSchema = z
  .object({
    span: defineNumber(3, 80),
    parentSection: z.enum(listSectionIds(PARENT_SECTION_FAMILIES)),
    steelGrade: z.enum(STEEL_GRADES),
    openingShape: z.enum(OPENING_SHAPES),
    method: z.enum(DESIGN_METHODS),
    openingDiameter: defineNumber(50, 1500),
    openingSpacing: defineNumber(50, 3000),
    openingHeight: defineNumber(50, 1500),
    postWidth: defineNumber(20, 700),
    cutAngle: defineNumber(1, 89),
    deadLoad: defineNumber(0, 500),
    liveLoad: defineNumber(0, 500),
    pointLoads: z.array(pointLoad).max(MAXIMUM_POINT_LOAD_COUNT),
    includeRegulationFactors: z.boolean(),
    bracing: z.enum(BRACING_TYPES),
    bracingSpacing: defineNumber(0.3, 80),
    isBracedAtPointLoads: z.boolean(),
    endSupport: z.enum(END_SUPPORTS),
    bearingLength: defineNumber(40, 500),
    deflectionLimit: z.enum(Object.keys(BEAM_DEFLECTION_LIMITS)),
    beamCount: defineInteger(1, 500),
  })
  .superRefine(refineGeometry);

export const defaultCellularInputs = {
  span: 12,
  parentSection: 'H-400x200x8x13',
  steelGrade: 'SS400',
  openingShape: 'circular',
  method: 'dg31',
  openingDiameter: 400,
  openingSpacing: 580,
  openingHeight: 400,
  postWidth: 120,
  cutAngle: 60,
  deadLoad: 4.5,
  liveLoad: 5,
  pointLoads: [],
  includeRegulationFactors: true,
  bracing: 'intervals',
  bracingSpacing: 3,
  isBracedAtPointLoads: false,
  endSupport: 'seated',
  bearingLength: 100,
  deflectionLimit: 'floor',
  beamCount: 1,
};
