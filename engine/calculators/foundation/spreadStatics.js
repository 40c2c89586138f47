// Internal forces of a spread footing, in kN and m. `pileStatics.js` returns the same interface for a pile cap.
import { OTHER_AXIS } from './grid.js';
import { getBaseForce } from './loads.js';
import { createEnvelope, extendEnvelope } from './outcomes.js';
import { integratePressure, solveSoilPressure } from './soilPressure.js';

/**
 * Returns the statics under the factored `loads`, or null when one of them overturns or lifts the footing.
 * `getMoments(axis)` and `getShears(axis, depth)` return envelopes at the column face and at `depth` from it.
 * `getPunchingShears(perimeter)` returns the shear of each load on a perimeter of sides `{ x, y }`.
 */
export function createSpreadStatics({ size, column }, loads) {
  const planes = loads.map((load) => solveSoilPressure(size, getBaseForce(load, size), load.momentX, load.momentY));
  if (planes.includes(null)) return null;
  const planesByAxis = {
    x: planes,
    y: planes.map(({ centre, slopeX, slopeY }) => ({ centre, slopeX: slopeY, slopeY: slopeX })),
  };

  function getSectionEnvelope(axis, position, isMoment) {
    const envelope = createEnvelope();
    const edge = size[axis] / 2;
    const width = size[OTHER_AXIS[axis]];
    const length = edge - position;
    if (length <= 0) return envelope;
    const unitEffect = isMoment ? (width * length * length) / 2 : width * length;
    planesByAxis[axis].forEach((plane, index) => {
      const { id, overburden } = loads[index];
      const { force, moment } = integratePressure(plane, position, edge, width);
      extendEnvelope(envelope, (isMoment ? moment : force) - overburden * unitEffect, id);
      // The far side is taken to carry its edge pressure throughout, which bounds the tension in the top.
      const farPressure = Math.max(0, plane.centre - plane.slopeX * edge);
      if (farPressure < overburden) extendEnvelope(envelope, (farPressure - overburden) * unitEffect, id);
    });
    return envelope;
  }

  return {
    getMoments: (axis) => getSectionEnvelope(axis, column[axis] / 2, true),
    getShears: (axis, depth) => getSectionEnvelope(axis, column[axis] / 2 + depth, false),
    getPunchingShears: ({ x, y }) =>
      loads.map(({ columnLoad, overburden }, index) => {
        const { force } = integratePressure(planes[index], -x / 2, x / 2, y);
        return columnLoad - (force - overburden * x * y);
      }),
  };
}
