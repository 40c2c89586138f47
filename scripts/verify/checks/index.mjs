import { AISC_CHECKS } from './aisc.mjs';

/** Maps the `check` of a verification case to the function that evaluates it. */
export const CHECKS = {
  ...AISC_CHECKS,
};
