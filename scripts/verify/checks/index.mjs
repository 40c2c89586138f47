import { AISC_CHECKS } from './aisc.mjs';
import { DG31_CHECKS } from './dg31.mjs';
import { P355_CHECKS } from './p355.mjs';

/** Maps the `check` of a verification case to the function that evaluates it. */
export const CHECKS = {
  ...AISC_CHECKS,
  ...DG31_CHECKS,
  ...P355_CHECKS,
};
