// Internal forces of a pile cap, in kN and m, with the interface of `spreadStatics.js`.
import { getPileShare } from '../../standards/aci-318-19/shear.js';
import { OTHER_AXIS } from './grid.js';
import { getBaseForce } from './loads.js';
import { createEnvelope, extendEnvelope } from './outcomes.js';
import { getPileReactions } from './pileGroup.js';

const SIDES = [1, -1];

function sumProducts(reactions, factors) {
  let sum = 0;
  for (let index = 0; index < reactions.length; index += 1) sum += reactions[index] * factors[index];
  return sum;
}

/** Each pile is taken `positionError` further from the column than it is drawn, which raises every force. */
export function createPileStatics({ size, column, group, pileSize, positionError }, loads) {
  const reactions = loads.map((load) => getPileReactions(group, getBaseForce(load, size), load));

  /** `getFactor` converts a pile's distance outside the section to its effect per unit reaction. */
  function getSectionEnvelope(axis, position, getFactor, weightEffect) {
    const envelope = createEnvelope();
    for (const side of SIDES) {
      const factors = group.piles.map((pile) =>
        side * pile[axis] > 0 ? getFactor(side * pile[axis] + positionError - position) : 0,
      );
      if (factors.every((factor) => factor === 0)) continue;
      loads.forEach(({ id, overburden }, index) => {
        extendEnvelope(envelope, sumProducts(reactions[index], factors) - overburden * weightEffect, id);
      });
    }
    return envelope;
  }

  function getOverhang(axis, position) {
    const length = Math.max(0, size[axis] / 2 - position);
    return { length, area: length * size[OTHER_AXIS[axis]] };
  }

  return {
    getMoments(axis) {
      const { length, area } = getOverhang(axis, column[axis] / 2);
      return getSectionEnvelope(axis, column[axis] / 2, (distance) => Math.max(0, distance), (area * length) / 2);
    },
    getShears(axis, depth) {
      const position = column[axis] / 2 + depth;
      const getShare = (distance) => getPileShare(distance, pileSize);
      return getSectionEnvelope(axis, position, getShare, getOverhang(axis, position).area);
    },
    getPunchingShears(perimeter) {
      const shares = group.piles.map(({ x, y }) => {
        const distance = Math.max(Math.abs(x) - perimeter.x / 2, Math.abs(y) - perimeter.y / 2);
        return getPileShare(distance + positionError, pileSize);
      });
      const outerArea = shares.some((share) => share > 0) ? size.x * size.y - perimeter.x * perimeter.y : 0;
      return loads.map(({ overburden }, index) => sumProducts(reactions[index], shares) - overburden * outerArea);
    },
  };
}
