import { ACI_CHECKS } from './aci.mjs';
import { AISC_CHECKS } from './aisc.mjs';
import { COLD_FORMED_CHECKS } from './coldFormed.mjs';
import { DG31_CHECKS } from './dg31.mjs';
import { P355_CHECKS } from './p355.mjs';
import { TAPERED_FRAME_CHECKS } from './taperedFrames.mjs';

/** Maps the `check` of a verification case to the function that evaluates it. */
export const CHECKS = {
  ...AISC_CHECKS,
  ...TAPERED_FRAME_CHECKS,
  ...DG31_CHECKS,
  ...P355_CHECKS,
  ...COLD_FORMED_CHECKS,
  ...ACI_CHECKS,
};
