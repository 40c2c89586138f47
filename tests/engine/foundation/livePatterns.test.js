import { calculateProject, getDefaultInputs } from '@saoek/engine';
import { importLoads } from '@saoek/engine/calculators/foundation/importLoads.js';
import { createLoadCombiner } from '@saoek/engine/calculators/foundation/loads.js';
import { expectRelativelyClose } from '../../support/assertions';
import { findCheck } from '../../support/foundationInputs';

function importSource(tool, overrides) {
  const result = calculateProject(tool, { ...getDefaultInputs(tool), ...overrides });
  return importLoads(getDefaultInputs('foundation'), { id: 'source', tool, result });
}

/** Returns `component` of the live load that governs D + L on the footing at `xIndex` of grid line `yIndex`. */
function getLargestLiveEffect(inputs, { xIndex, yIndex }, component) {
  const footing = inputs.footings.find((candidate) => candidate.xIndex === xIndex && candidate.yIndex === yIndex);
  const [dead, ...others] = createLoadCombiner(inputs)(footing).service;
  const gravityLoads = others.filter(({ id }) => id.startsWith('D + L'));
  return Math.max(...gravityLoads.map((load) => Math.abs(load[component] - dead[component])));
}

// Moment distribution for two spans L on fixed columns of height L/2 and a pinned prop, with one I throughout. A load w
// on one span is w/2 symmetric plus w/2 antisymmetric. The symmetric part gives a base (wL²/24)(2/3)(1/2) = wL²/72, and
// the antisymmetric part, which sways the frame, gives it (wL²/16)(2/5) = wL²/40. Both spans loaded give only wL²/36.
test('the fixed base of a two-span frame takes the moment of live load on one span', () => {
  const plates = { webThickness: 5, flangeWidth: 150, flangeThickness: 8 };
  const member = { startWebDepth: 200, segments: [{ startPercent: 0, endWebDepth: 200, ...plates }] };
  const inputs = importSource('peb', {
    span: 40,
    eaveHeight: 10,
    pitch: 1,
    baySpacing: 6,
    liveLoad: 0.5,
    baseType: 'fixed',
    interiorColumnCount: 1,
    column: member,
    rafter: member,
    interiorColumn: { webDepth: 200, ...plates },
  });
  const expected = 0.5 * 6 * 20 ** 2 * (1 / 72 + 1 / 40);
  expectRelativelyClose(getLargestLiveEffect(inputs, { xIndex: 0, yIndex: 1 }, 'momentX'), expected, 0.005);
});

// Two equal continuous spans give an end support 3wL/8 when both are loaded, and 7wL/16 when only its own is.
test('an outer column of a two-span mono-pitch roof takes the load of its own span alone', () => {
  const inputs = importSource('simple', {
    roofShape: 'monoPitch',
    pitch: 1,
    widthBays: [4, 4],
    lengthBays: [3, 3],
    overhang: 0,
    endOverhang: 0,
    rafterSpacing: 3,
    purlinSpacing: 0.25,
    liveLoad: 1,
  });
  expectRelativelyClose(getLargestLiveEffect(inputs, { xIndex: 0, yIndex: 1 }, 'axial'), (7 * 3 * 4) / 16, 0.01);
});

describe('a pattern with a base moment', () => {
  const loadsByCase = {
    dead: [100, 0, 0, 0, 0],
    live: [40, 0, 0, 0, 0],
    liveLeft: [20, 0, 0, 30, 0],
    W1: [0, 0, 0, 20, 0],
  };
  const defaults = getDefaultInputs('foundation');
  const footing = {
    ...defaults.footings[0],
    loads: { dead: {}, live: { axial: 8 }, wind: {} },
    loadSetIndex: 0,
    locks: { sizeX: 2000, sizeY: 2000, thickness: 400 },
  };
  const link = {
    projectId: 'source',
    tool: 'peb',
    fingerprint: '',
    columns: null,
    loadCases: Object.keys(loadsByCase),
    loadSets: [Object.values(loadsByCase)],
  };
  const inputs = { ...defaults, link, footings: [footing] };

  test('governs the soil pressure together with wind', () => {
    expect(findCheck(calculateProject('foundation', inputs), 'soilBearing').combination).toBe(
      'D + 0.75L(left) + 0.75W1',
    );
  });

  test('acts with the whole typed live load', () => {
    const { service } = createLoadCombiner(inputs)(footing);
    expect(service.find(({ id }) => id === 'D + L(left)')).toMatchObject({ axial: 128, momentX: 30 });
  });
});
