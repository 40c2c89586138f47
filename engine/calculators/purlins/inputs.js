import { z } from 'zod';
import { COLD_FORMED_GRADES } from '../../sections/grades.js';
import { listSectionIds } from '../../sections/library.js';
import { defineInteger } from '../../validation.js';

export const PURLIN_SECTION_FAMILIES = ['lippedChannel', 'pairedLippedChannel', 'lightGauge', 'tube', 'channel'];

/** The schema of `sections.purlins`. */
export const purlinSectionId = z.enum(listSectionIds(PURLIN_SECTION_FAMILIES));

/** `sagRodCount` is the number of rows in each purlin span. */
export const purlinFields = {
  sagRodCount: defineInteger(0, 4),
  coldFormedGrade: z.enum(COLD_FORMED_GRADES),
};
