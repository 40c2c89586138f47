// The ratios at every station of a prepared member (stations.js) under one demand, in N and mm.
//
// A demand is `{ combination, compression, tension, shears, moments }`. `compression` and `tension` are the largest
// in the member, because its buckling loads are those of a constant force. `shears` and `moments` follow the stations,
// and a positive moment compresses the outer flange.
import { exceedsLargest } from '../../utils/numbers.js';
import { getInteractionRatio } from '../aisc-360-16/interaction.js';
import { getStressGradientFactor, getTaperedNominalMoment } from './flexure.js';

export const FLEXURE_RESISTANCE_FACTOR = 0.9;

// A flange stress below this, in MPa, is round-off.
const NEGLIGIBLE_STRESS = 1e-6;

/** Returns the `flange` that `getTaperedNominalMoment` takes. `stresses` holds the moment over Sx at each station. */
export function describeFlange(unbracedLength, stresses, steps) {
  const { sign, stationIndices, middleIndex, bucklingStress, isSingleTaper } = unbracedLength;
  const firstIndex = stationIndices[0];
  const lastIndex = stationIndices[stationIndices.length - 1];
  let peakStress = 0;
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    if (sign * stresses[index] > peakStress) peakStress = sign * stresses[index];
  }
  if (peakStress <= NEGLIGIBLE_STRESS) return null;
  const Cb = getStressGradientFactor(
    sign * stresses[firstIndex],
    sign * stresses[middleIndex],
    sign * stresses[lastIndex],
    steps,
  );
  return { bucklingStress, peakStress, Cb, isSingleTaper };
}

export function listFlangeStresses({ stations }, { moments }) {
  return moments.map((moment, index) => moment / stations[index].section.Sx);
}

/** Returns each station's `{ ratio, designMoment, clause, unbracedLength }`, or null where it carries no moment. */
function evaluateFlexure(member, demand) {
  const { stations, unbracedLengths } = member;
  const stresses = listFlangeStresses(member, demand);
  const results = new Array(stations.length).fill(null);
  for (const unbracedLength of unbracedLengths) {
    const flange = describeFlange(unbracedLength, stresses);
    if (!flange) continue;
    for (const index of unbracedLength.stationIndices) {
      const stress = unbracedLength.sign * stresses[index];
      if (stress <= NEGLIGIBLE_STRESS) continue;
      const { nominalMoment, clause } = getTaperedNominalMoment(stations[index], stress, flange);
      const designMoment = FLEXURE_RESISTANCE_FACTOR * nominalMoment;
      const ratio = Math.abs(demand.moments[index]) / designMoment;
      if (!results[index] || exceedsLargest(ratio, results[index].ratio))
        results[index] = { ratio, designMoment, clause, unbracedLength };
    }
  }
  return results;
}

/** Returns `{ compression, tension, shear, flexure, interaction }` for each station. All but `flexure` are ratios. */
export function evaluateStations(member, demand) {
  return evaluateFlexure(member, demand).map((flexure, index) => {
    const station = member.stations[index];
    const compression = demand.compression / station.compression.designStrength;
    const tension = demand.tension / station.tension.designStrength;
    return {
      compression,
      tension,
      shear: Math.abs(demand.shears[index]) / station.shear.designStrength,
      flexure,
      interaction: flexure ? getInteractionRatio(Math.max(compression, tension), flexure.ratio) : 0,
    };
  });
}

/** Returns the largest ratio at each station. */
export function listStationRatios(member, demand) {
  return evaluateStations(member, demand).map(({ compression, tension, shear, flexure, interaction }) =>
    Math.max(compression, tension, shear, flexure?.ratio ?? 0, interaction),
  );
}
