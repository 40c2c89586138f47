// The pieces of steel that make up the building, and how to cut them from stock lengths.
import { getSection, STOCK_LENGTH } from '../../sections/library.js';
import { formatFixed } from '../../utils/format.js';
import { createRange, MM_PER_M, ROUND_OFF_TOLERANCE, sumBy } from '../../utils/numbers.js';
import { countPurlins } from '../purlins/purlinLoads.js';
import { listSimpleGroups } from './inputs.js';

const STOCK_LENGTH_MM = STOCK_LENGTH * MM_PER_M;

/** Joins consecutive `spans` into the longest pieces that fit a stock length, so that joints fall on supports. */
function joinSpans(spans) {
  const pieces = [];
  for (const span of spans) {
    if (pieces.at(-1) + span <= STOCK_LENGTH + ROUND_OFF_TOLERANCE) pieces[pieces.length - 1] += span;
    else pieces.push(span);
  }
  return pieces;
}

function repeatPieces(lengths, count) {
  return createRange(count).flatMap(() => lengths);
}

/** Returns `[{ groupId, sectionId, pieces }]`, where `pieces` lists centreline lengths in m. */
export function listGroupPieces(inputs, geometry) {
  const { gridXs, gridZs, columnHeights, rise, rafters, rafterLine, endOverhang, isGable } = geometry;
  const slopeLength = sumBy(rafterLine.members, (member) => member.length);
  const purlinSpans = rafters.slice(1).map((rafter, index) => rafter.z - rafters[index].z);
  purlinSpans[0] += endOverhang;
  purlinSpans[purlinSpans.length - 1] += endOverhang;
  const piecesByGroup = {
    columns: repeatPieces(columnHeights, gridZs.length),
    eavesBeams: repeatPieces(inputs.lengthBays, gridXs.length),
    tieBeams: repeatPieces(inputs.widthBays, gridZs.length),
    kingPosts: repeatPieces([rise], gridZs.length),
    ridgeBeam: inputs.lengthBays,
    rafters: repeatPieces(isGable ? [slopeLength / 2, slopeLength / 2] : [slopeLength], rafters.length),
    purlins: repeatPieces(joinSpans(purlinSpans), countPurlins(rafterLine.purlinBays)),
  };
  return listSimpleGroups(inputs.roofShape).map((groupId) => ({
    groupId,
    sectionId: inputs.sections[groupId],
    pieces: piecesByGroup[groupId],
  }));
}

/** Returns the cuts in mm of a piece: whole stock lengths, then the remainder. */
function splitPiece(length) {
  const millimetres = Math.ceil(length * MM_PER_M - 1e-6);
  const wholeCount = Math.ceil(millimetres / STOCK_LENGTH_MM) - 1;
  return [...repeatPieces([STOCK_LENGTH_MM], wholeCount), millimetres - wholeCount * STOCK_LENGTH_MM];
}

/** Packs `cuts` by first-fit decreasing, and returns each distinct pattern with its `barCount`. */
function packCuts(cuts) {
  const bars = [];
  let firstOpenIndex = 0;
  [...cuts]
    .sort((first, second) => second - first)
    .forEach((cut, index, sorted) => {
      // The bars that were too short for the previous cut are also too short for an equal one.
      if (cut !== sorted[index - 1]) firstOpenIndex = 0;
      while (bars[firstOpenIndex]?.remainder < cut) firstOpenIndex += 1;
      bars[firstOpenIndex] ??= { cuts: [], remainder: STOCK_LENGTH_MM };
      bars[firstOpenIndex].cuts.push(cut);
      bars[firstOpenIndex].remainder -= cut;
    });
  const patterns = new Map();
  for (const bar of bars) {
    const key = bar.cuts.join();
    if (!patterns.has(key)) patterns.set(key, { cuts: bar.cuts.map((cut) => cut / MM_PER_M), barCount: 0 });
    patterns.get(key).barCount += 1;
  }
  return [...patterns.values()];
}

/**
 * Returns `[{ sectionId, groupIds, barCount, patterns: [{ cuts, barCount }] }]` for each section to buy, with `cuts`
 * in m. A pair of channels is bought as two single channels.
 */
export function createCuttingList(groupPieces) {
  const orders = new Map();
  for (const { groupId, sectionId, pieces } of groupPieces) {
    const isPair = getSection(sectionId).channelCount === 2;
    const stockId = isPair ? sectionId.replace('2C', 'C') : sectionId;
    if (!orders.has(stockId)) orders.set(stockId, { groupIds: [], cuts: [] });
    orders.get(stockId).groupIds.push(groupId);
    orders.get(stockId).cuts.push(...repeatPieces(pieces.flatMap(splitPiece), isPair ? 2 : 1));
  }
  return [...orders].map(([sectionId, { groupIds, cuts }]) => {
    const patterns = packCuts(cuts);
    return { sectionId, groupIds, barCount: sumBy(patterns, (pattern) => pattern.barCount), patterns };
  });
}

/** Formats `cuts`, which are sorted, as `2 × 2.500 + 0.900`. */
export function formatCuts(cuts) {
  return [...new Set(cuts)]
    .map((cut) => {
      const count = cuts.filter((candidate) => candidate === cut).length;
      return `${count > 1 ? `${count} × ` : ''}${formatFixed(cut, 3)}`;
    })
    .join(' + ');
}
