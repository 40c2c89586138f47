import { z } from 'zod';
import { COLD_FORMED_GRADES } from '../../sections/grades.js';
import { listSectionIds } from '../../sections/library.js';
import { defineInteger } from '../../validation.js';

export const PURLIN_SECTION_FAMILIES = ['lippedChannel', 'pairedLippedChannel', 'lightGauge', 'tube', 'channel'];

/** The schema of `sections.purlins`. */
export const purlinSectionId = z.enum(listSectionIds(PURLIN_SECTION_FAMILIES));

export const MAXIMUM_SAG_ROD_COUNT = 4;

/** `sagRodCount` is the number of rows in each purlin span. */
export const purlinFields = {
  sagRodCount: defineInteger(0, MAXIMUM_SAG_ROD_COUNT),
  coldFormedGrade: z.enum(COLD_FORMED_GRADES),
};
