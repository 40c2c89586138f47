import { defineNumber, parseInputs } from '@saoek/engine/validation.js';
import { z } from 'zod';
import { isEmptyDraft } from '../../../utils/parseNumber';

/** The `family` that keeps each group in the family that it has. */
export const CURRENT_FAMILY = 'current';

/** An empty `depthLimit` means no limit. */
export const DEFAULT_LIMITS = {
  targetRatio: 1,
  depthLimit: { invalidText: '' },
  family: CURRENT_FAMILY,
  lockedGroupIds: [],
};

const limitsSchema = z.object({ targetRatio: defineNumber(0.3, 1), depthLimit: defineNumber(20, 3000).optional() });

/** Converts the draft limits of the form to `{ options, issues }`. `options` is null if there are issues. */
export function parseLimits({ targetRatio, depthLimit, family, lockedGroupIds }) {
  const { inputs, issues } = parseInputs(limitsSchema, {
    targetRatio,
    depthLimit: isEmptyDraft(depthLimit) ? undefined : depthLimit,
  });
  return {
    options: inputs && { ...inputs, lockedGroupIds, family: family === CURRENT_FAMILY ? undefined : family },
    issues,
  };
}
