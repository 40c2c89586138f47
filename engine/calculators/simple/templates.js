// Starting points that need only a size, a height, a roofing type and a province.
import { z } from 'zod';
import { ROOFING_TYPES } from '../../loads/roofing.js';
import { defaultWindInputs, windFields } from '../../loads/windSite.js';
import { countIntervals, createRange } from '../../utils/numbers.js';
import { defineNumber } from '../../validation.js';
import { EAVE_HEIGHT_LIMITS, MINIMUM_PLAN_SIZE } from './inputs.js';

// Spacings in m that each covering needs. Tiles rest on battens, which the calculation treats as purlins.
const ROOFING_SPACINGS = {
  metalSheet: { purlinSpacing: 1.1, rafterSpacing: 1.5 },
  insulatedSheet: { purlinSpacing: 1.1, rafterSpacing: 1.5 },
  fibreCement: { purlinSpacing: 1, rafterSpacing: 1.5 },
  concreteTile: { purlinSpacing: 0.32, rafterSpacing: 1 },
  clayTile: { purlinSpacing: 0.32, rafterSpacing: 1 },
};

// `largestBays` limits the column spacing in m. The sections pass at the default answers in every province.
const TEMPLATES = {
  carport: {
    answers: { width: 6, length: 6, eaveHeight: 2.5, roofing: 'metalSheet' },
    largestBays: { width: 6.5, length: 3.5 },
    inputs: {
      roofShape: 'monoPitch',
      pitch: 5,
      overhang: 0.3,
      endOverhang: 0.3,
      enclosure: 'open',
      openings: 'large',
      superimposedDeadLoad: 0,
      ceiling: 'none',
      sections: {
        columns: 'RHS-150x100x4.5',
        eavesBeams: 'RHS-125x75x4',
        tieBeams: 'RHS-150x100x4.5',
        kingPosts: 'SHS-75x75x2.3',
        ridgeBeam: 'RHS-125x75x3.2',
        rafters: 'RHS-150x80x6',
        purlins: 'C-75x45x15x2',
      },
    },
  },
  house: {
    answers: { width: 8, length: 10, eaveHeight: 3, roofing: 'concreteTile' },
    largestBays: { width: 4.5, length: 4 },
    inputs: {
      roofShape: 'gable',
      pitch: 30,
      overhang: 0.8,
      endOverhang: 0.5,
      enclosure: 'enclosed',
      openings: 'normal',
      superimposedDeadLoad: 0.2,
      ceiling: 'other',
      sections: {
        columns: 'SHS-150x150x5',
        eavesBeams: '2C-150x65x20x3.2',
        tieBeams: '2C-75x45x15x2',
        kingPosts: '2C-75x45x15x2',
        ridgeBeam: '2C-150x50x20x3.2',
        rafters: 'C-200x75x20x3.2',
        purlins: 'C-60x30x10x1.6',
      },
    },
  },
  warehouse: {
    answers: { width: 6, length: 12, eaveHeight: 4, roofing: 'metalSheet' },
    largestBays: { width: 6.5, length: 3 },
    inputs: {
      roofShape: 'gable',
      pitch: 15,
      overhang: 0.6,
      endOverhang: 0.5,
      enclosure: 'enclosed',
      openings: 'large',
      superimposedDeadLoad: 0.05,
      ceiling: 'none',
      sections: {
        columns: 'SHS-150x150x5',
        eavesBeams: 'RHS-125x75x3.2',
        tieBeams: 'RHS-200x100x4.5',
        kingPosts: 'SHS-60x60x2.3',
        ridgeBeam: 'RHS-125x75x3.2',
        rafters: 'RHS-125x75x2.3',
        purlins: 'C-75x45x15x2.3',
      },
    },
  },
};

export const TEMPLATE_IDS = Object.keys(TEMPLATES);

/** The schema of the answers that `createTemplateInputs` takes. Every valid set of answers gives valid inputs. */
export const templateAnswersSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS),
  width: defineNumber(MINIMUM_PLAN_SIZE, 16),
  length: defineNumber(MINIMUM_PLAN_SIZE, 30),
  eaveHeight: defineNumber(...EAVE_HEIGHT_LIMITS),
  roofing: z.enum(Object.keys(ROOFING_TYPES)),
  province: windFields.province,
});

export function getTemplateAnswers(templateId) {
  return { templateId, ...TEMPLATES[templateId].answers, province: defaultWindInputs.province };
}

/** Divides `total` into nearly equal bays of whole centimetres. The last bay takes the remainder. */
function divideIntoBays(total, largestBay) {
  const bayCount = countIntervals(total, largestBay);
  const bay = Math.round((100 * total) / bayCount) / 100;
  const lastBay = Number((total - bay * (bayCount - 1)).toFixed(3));
  return createRange(bayCount).map((index) => (index === bayCount - 1 ? lastBay : bay));
}

/** Returns complete inputs for valid template answers. The sections are the template's own, whatever the size. */
export function createTemplateInputs({ templateId, width, length, eaveHeight, roofing, province }) {
  const { largestBays, inputs } = TEMPLATES[templateId];
  const { deadLoad, minimumPitch } = ROOFING_TYPES[roofing];
  return {
    ...defaultWindInputs,
    ...inputs,
    ...ROOFING_SPACINGS[roofing],
    widthBays: divideIntoBays(width, largestBays.width),
    lengthBays: divideIntoBays(length, largestBays.length),
    eaveHeight,
    pitch: Math.max(inputs.pitch, minimumPitch),
    sagRodCount: 0,
    sections: { ...inputs.sections },
    steelGrade: 'SS400',
    coldFormedGrade: 'SSC400',
    roofing,
    deadLoad,
    liveLoad: 0.5,
    combinationSet: 'envelope',
    province,
  };
}
