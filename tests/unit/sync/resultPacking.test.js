import { calculateProject, getDefaultInputs } from '@saoek/engine';
import { importLoads } from '@saoek/engine/calculators/foundation/importLoads.js';
import { MAXIMUM_FOOTING_COUNT } from '@saoek/engine/calculators/foundation/inputs.js';
import { createRange } from '@saoek/engine/utils/numbers.js';
import { packRecord, unpackRecord } from '../../../services/sync/resultPacking';

// The limits of firestore.rules in bytes, and the share of them that the largest projects may use.
const RESULT_LIMIT = 800000;
const INPUTS_LIMIT = 200000;
const USABLE_FRACTION = 0.8;

/** Lipped channels have the most check rows. */
function createInputs(tool, overrides) {
  const inputs = getDefaultInputs(tool);
  const sections = Object.keys(inputs.sections).map((groupId) => [groupId, '2C-150x65x20x3.2']);
  return { ...inputs, sections: Object.fromEntries(sections), ...overrides };
}

/** Unequal bays give every column its own loads, and a building that is taller than wide has the most wind cases. */
function createSimpleInputs(roofShape, enclosure) {
  return createInputs('simple', {
    roofShape,
    enclosure,
    widthBays: [1.01, 1.13, 1.27, 1.39],
    lengthBays: createRange(10).map((index) => 11 + index / 13),
    eaveHeight: 8,
    pitch: 17,
    rafterSpacing: 0.5,
    purlinSpacing: 0.25,
    superimposedDeadLoad: 0.1,
  });
}

function createPebInputs() {
  const { rafter } = getDefaultInputs('peb');
  const member = { ...rafter, segments: [0, 33, 67].map((startPercent) => ({ ...rafter.segments[0], startPercent })) };
  return createInputs('peb', { column: member, rafter: member, interiorColumnCount: 3, eaveHeight: 24 });
}

/** A 60 m beam with 198 openings and ten point loads. */
function createCellularInputs() {
  return {
    ...getDefaultInputs('cellular'),
    span: 60,
    parentSection: 'H-250x125x6x9',
    openingDiameter: 240,
    openingSpacing: 302,
    pointLoads: createRange(10).map((index) => ({ position: 5 + 5.1 * index, deadLoad: 1.25, liveLoad: 1.25 })),
  };
}

/** Every footing is a distinct pile cap that overlaps its neighbours, with linked loads and every field typed. */
function createFoundationInputs() {
  const result = calculateProject('simple', createSimpleInputs('monoPitch', 'enclosed'));
  const linked = importLoads(getDefaultInputs('foundation'), { id: 'source', tool: 'simple', result });
  const createLoad = (axial) => ({ axial, shearX: 3.125, shearY: -4.125, momentX: 12.375, momentY: -7.875 });
  const plan = { sizeX: 2000, sizeY: 2100, thickness: 500, longAxis: 'x', pileCount: 4, pileSpacing: 700 };
  const footings = createRange(MAXIMUM_FOOTING_COUNT).map((index) => ({
    xIndex: index % 15,
    yIndex: Math.floor(index / 15),
    type: 'pile',
    columnSizeX: 400 + index,
    columnSizeY: 450,
    loadSetIndex: index % linked.link.loadSets.length,
    loads: { dead: createLoad(300.25 + index), live: createLoad(300.25), wind: createLoad(800.25) },
    locks: { ...plan, barDiameter: 16, barCountX: 10, barCountY: 10 },
  }));
  return { ...linked, spacingsX: Array(14).fill(1.1), spacingsY: Array(9).fill(1.1), footings };
}

function createRecord(tool, inputs) {
  const result = calculateProject(tool, inputs);
  return { tool, inputs: JSON.stringify(result.inputs), result: JSON.stringify(result) };
}

describe.each([
  ['truss', 'truss', createInputs('truss', { trussType: 'warren', span: 40, panelCount: 60, eaveHeight: 30 })],
  ['portal frame', 'peb', createPebInputs()],
  ['cellular beam', 'cellular', createCellularInputs()],
  ['open gable structure', 'simple', createSimpleInputs('gable', 'open')],
  ['enclosed mono-pitch structure', 'simple', createSimpleInputs('monoPitch', 'enclosed')],
  ['foundation', 'foundation', createFoundationInputs()],
])('the largest %s', (_name, tool, inputs) => {
  const record = createRecord(tool, inputs);
  const packed = packRecord(record);

  test('has a stored result well below the limit', () => {
    expect(Buffer.byteLength(packed.result)).toBeLessThan(USABLE_FRACTION * RESULT_LIMIT);
  });

  test('has inputs well below the limit', () => {
    expect(Buffer.byteLength(packed.inputs)).toBeLessThan(USABLE_FRACTION * INPUTS_LIMIT);
  });

  test('unpacks to the same text', () => {
    expect(unpackRecord(packed).result === record.result).toBe(true);
  });
});

test.each([
  ['an ordinary result', createRecord('truss', getDefaultInputs('truss'))],
  ['a draft', { tool: 'truss', inputs: '{}', result: null }],
])('%s is stored as it is', (_name, record) => {
  expect(packRecord(record)).toEqual(record);
});
