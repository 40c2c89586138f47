import { createCheck } from '../../checks.js';
import { MM_PER_M, ROUND_OFF_TOLERANCE, sumBy } from '../../utils/numbers.js';
import { selectMessages } from '../messages.js';
import { designFooting } from './design.js';
import { formatPointId, getGridLines } from './grid.js';
import { ASSUMED_SOIL_CAPACITY } from './inputs.js';
import { createLoadCombiner } from './loads.js';
import { getMaterials } from './materials.js';
import { listFoundationQuantities } from './quantities.js';
import { formatTypeSize, groupFootingTypes } from './schedule.js';

const EXCLUDED_CHECKS = ['seismic', 'settlement', 'groundwater', 'pedestals', 'basePlates', 'tieBeams'];
const PLATE_TEST_PRESSURE = 200;

/** Returns the design of each footing. Footings that differ only in position share one. */
function designFootings(inputs) {
  const combineLoads = createLoadCombiner(inputs);
  const designsByKey = new Map();
  return inputs.footings.map((footing) => {
    const key = JSON.stringify({ ...footing, xIndex: 0, yIndex: 0 });
    if (!designsByKey.has(key)) designsByKey.set(key, designFooting(inputs, footing, combineLoads(footing)));
    return designsByKey.get(key);
  });
}

/** Maps the index of each footing that overlaps another to `{ demand, capacity }`: the spacing needed and given, in m. */
function findOverlaps(footings, designs) {
  const boxes = footings
    .map(({ x, y }, index) => {
      const { sizeX, sizeY } = designs[index].details;
      return { index, x, y, halfX: sizeX / 2 / MM_PER_M, halfY: sizeY / 2 / MM_PER_M };
    })
    .sort((first, second) => first.x - first.halfX - (second.x - second.halfX));
  const overlaps = new Map();
  boxes.forEach((box, position) => {
    for (let next = position + 1; next < boxes.length; next += 1) {
      const other = boxes[next];
      if (other.x - other.halfX >= box.x + box.halfX - ROUND_OFF_TOLERANCE) break;
      if (Math.abs(other.y - box.y) >= box.halfY + other.halfY - ROUND_OFF_TOLERANCE) continue;
      const alongX = { demand: box.halfX + other.halfX, capacity: Math.abs(other.x - box.x) };
      const alongY = { demand: box.halfY + other.halfY, capacity: Math.abs(other.y - box.y) };
      const overlap = alongX.capacity / alongX.demand >= alongY.capacity / alongY.demand ? alongX : alongY;
      overlaps.set(box.index, overlap).set(other.index, overlap);
    }
  });
  return overlaps;
}

function listChecks(footings, designs, overlaps) {
  return footings.flatMap(({ id: memberId, typeId: groupId }, index) => {
    const checks = designs[index].evaluations.map(({ definition, outcome }) => {
      const { checkName, clause, unit } = definition;
      const { demand, capacity, combination, cause } = outcome;
      return createCheck({ memberId, groupId, checkName, clause, unit, demand, capacity, combination, cause });
    });
    if (!overlaps.has(index)) return checks;
    const overlap = {
      memberId,
      groupId,
      checkName: 'footingOverlap',
      clause: 'Model 1',
      unit: 'm',
      ...overlaps.get(index),
    };
    return [createCheck(overlap), ...checks];
  });
}

function isUnderPlaneFrames({ link }) {
  return link !== null && link.tool !== 'simple';
}

function listAssumptions(inputs, hasSpread, hasPiles) {
  const { link, frictionCoefficient, passiveCoefficient } = inputs;
  return selectMessages([
    [true, 'footingModel'],
    [true, 'windLevel'],
    [true, inputs.combinationSet === 'aisc' ? 'aiscCombinations' : 'envelopeCombinations'],
    [inputs.footings.some(({ loads }) => Object.values(loads.wind).some(Boolean)), 'reversibleWind'],
    [link !== null, 'importedLoads'],
    [isUnderPlaneFrames(inputs), 'importedFrame'],
    [Boolean(link?.columns), link?.columns?.hasWalls ? 'trussColumns' : 'openTrussColumns', link?.columns ?? {}],
    [hasSpread, 'footingStability', { frictionCoefficient, passiveCoefficient }],
    [hasPiles, 'pileModel'],
    [true, 'footingQuantities'],
  ]);
}

function listNotices(inputs, types, hasSpread, hasPiles, hasOverlap) {
  const { hasSoilReport, soilCapacity } = inputs;
  return selectMessages([
    [hasOverlap, 'combinedFooting'],
    [isUnderPlaneFrames(inputs), 'bracedBays'],
    [hasSpread && !hasSoilReport, 'assumedSoil', { capacity: ASSUMED_SOIL_CAPACITY }],
    [hasPiles && !hasSoilReport, 'assumedPiles'],
    [
      hasSpread && hasSoilReport && soilCapacity > PLATE_TEST_PRESSURE,
      'plateBearingTest',
      { limit: PLATE_TEST_PRESSURE },
    ],
    ...types.flatMap(({ id, tieBeamMoments }) =>
      Object.entries(tieBeamMoments).map(([axis, moment]) => [
        moment > 0,
        'tieBeam',
        { typeId: id, axis: axis.toUpperCase(), moment },
      ]),
    ),
  ]);
}

export function calculateFoundation(inputs) {
  const designs = designFootings(inputs);
  const { types, typeIds } = groupFootingTypes(designs);
  const lines = getGridLines(inputs);
  const footings = inputs.footings.map((footing, index) => ({
    id: formatPointId(footing),
    typeId: typeIds[index],
    x: lines.x[footing.xIndex],
    y: lines.y[footing.yIndex],
  }));
  const overlaps = findOverlaps(footings, designs);
  const quantities = listFoundationQuantities(inputs, types);
  const hasSpread = types.some((type) => !type.piles);
  const hasPiles = types.some((type) => type.piles);
  const yieldStress = getMaterials(inputs).fy;
  return {
    checks: listChecks(footings, designs, overlaps),
    footings,
    types,
    groups: types.map((type) => ({
      groupId: type.id,
      label: formatTypeSize(type),
      material: inputs.rebarGrade,
      yieldStress,
      count: type.count,
    })),
    steelMass: sumBy(quantities, (row) => (row.kind === 'rebar' ? row.quantity : 0)),
    reactions: [],
    quantities,
    assumptions: listAssumptions(inputs, hasSpread, hasPiles),
    excludedChecks: hasPiles ? [...EXCLUDED_CHECKS, 'pileStructure'] : EXCLUDED_CHECKS,
    notices: listNotices(inputs, types, hasSpread, hasPiles, overlaps.size > 0),
  };
}
