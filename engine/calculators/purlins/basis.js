// What a calculator reports about its purlins besides their checks. analysis.js describes `layout`.
import { MAXIMUM_TABULATED_PITCH } from '../../loads/claddingWind.js';
import { PAIR_CONNECTOR_SPACING } from '../../standards/as-nzs-4600/globalBuckling.js';
import { BEARING_LENGTH } from '../../standards/memberChecks.js';
import { getSection } from '../../sections/library.js';
import { recordSteps } from '../../steps.js';
import { selectMessages } from '../messages.js';
import { getPurlinLoads } from './analysis.js';

export const PURLIN_EXCLUDED_CHECKS = ['sheetingAndSagRods'];

/** Lists the assumptions of the purlins, and of every cold-formed section in `inputs.sections`. */
export function listPurlinAssumptions(inputs, { building, span, spacing }) {
  const sections = Object.values(inputs.sections).map(getSection);
  return selectMessages([
    [true, 'purlinModel', { span, spacing }],
    [inputs.sagRodCount > 0, 'purlinBridging', { sagRodCount: inputs.sagRodCount }],
    [true, 'purlinWindZones'],
    [building.pitch > MAXIMUM_TABULATED_PITCH, 'steepPurlinWind'],
    [sections.some((section) => section.isColdFormed), 'coldFormedMethod', { bearingLength: BEARING_LENGTH }],
    [sections.some((section) => section.channelCount === 2), 'pairedChannels', { spacing: PAIR_CONNECTOR_SPACING }],
  ]);
}

/** Each row of sag rods runs over the whole `roofSlopeLength`, in each of `spanCount` purlin spans. */
export function listSagRodQuantities({ sagRodCount }, spanCount, roofSlopeLength) {
  if (sagRodCount === 0) return [];
  return [{ id: 'sagRods', kind: 'sagRods', quantity: sagRodCount * spanCount * roofSlopeLength, unit: 'm' }];
}

export function derivePurlinLoads(inputs, layout) {
  return { name: 'purlinLoads', steps: recordSteps((steps) => getPurlinLoads(inputs, layout, steps)) };
}
