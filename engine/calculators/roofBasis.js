// The design basis that every roof calculator reports. Messages are `{ key, values }`.
import { describeStrengthCombinations } from '../loads/combinations.js';
import { MINIMUM_ROOF_LIVE_LOAD, ROOFING_TYPES } from '../loads/roofing.js';
import { createWindCases, isOutsideLowRiseTable } from '../loads/windCases.js';
import { getLocation } from '../loads/windSite.js';
import { recordSteps } from '../steps.js';
import { selectMessages } from './messages.js';

export const LICENSED_DESIGN_LIMITS = { span: 5, height: 4, cantilever: 2 };

export function listWindAssumptions(inputs, building) {
  return selectMessages([
    [true, 'windLevel'],
    [true, inputs.combinationSet === 'aisc' ? 'aiscCombinations' : 'envelopeCombinations'],
    [true, 'windZones'],
    [!building.isGable, 'monoPitchWind'],
    [isOutsideLowRiseTable(building), 'tallBuildingWind'],
    [inputs.overhang > 0, 'overhangWind'],
    [true, inputs.includeRegulationWind ? 'regulationWindIncluded' : 'regulationWindExcluded'],
    [true, 'superimposedDeadLoad'],
  ]);
}

/** Lists what the user must know about a roof even when every check passes. */
export function listRoofNotices({ province, span, eaveHeight, overhang = 0, pitch, roofing, liveLoad }) {
  const { seismicZone } = getLocation(province);
  const { minimumPitch } = ROOFING_TYPES[roofing];
  const limits = LICENSED_DESIGN_LIMITS;
  return selectMessages([
    [span >= limits.span || eaveHeight >= limits.height || overhang >= limits.cantilever, 'licensedEngineer', limits],
    [seismicZone > 0, 'seismicProvince', { seismicZone }],
    [pitch < minimumPitch, 'pitchBelowRoofingMinimum', { minimumPitch }],
    [liveLoad < MINIMUM_ROOF_LIVE_LOAD, 'liveLoadBelowMinimum', { minimum: MINIMUM_ROOF_LIVE_LOAD }],
  ]);
}

export function deriveCombinations({ combinationSet }) {
  const rows = describeStrengthCombinations(combinationSet).map(({ formula, clause }) => [formula, clause]);
  return { name: 'combinations', table: { columns: ['combination', 'clause'], rows } };
}

/** Returns the derivation sections for the wind pressure, the wind cases and the load combinations. */
export function deriveWindAndCombinations(inputs, building) {
  const { cases } = createWindCases(inputs, building);
  const windRows = cases.map((windCase) => [
    windCase.id,
    { key: `windCase.${windCase.direction}.${windCase.zone}.${windCase.side}` },
    ...['leftWall', 'leftRoof', 'rightRoof', 'rightWall'].map((surface) => windCase[surface] - windCase.internal),
  ]);
  return [
    { name: 'windPressure', steps: recordSteps((steps) => createWindCases(inputs, building, steps)) },
    {
      name: 'windCases',
      table: { columns: ['loadCase', 'description', 'leftWall', 'leftRoof', 'rightRoof', 'rightWall'], rows: windRows },
    },
    deriveCombinations(inputs),
  ];
}
