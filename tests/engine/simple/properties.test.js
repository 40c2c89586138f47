import { calculateProject, validateInputs } from '@saoek/engine';
import { createTemplateInputs, TEMPLATE_IDS } from '@saoek/engine/calculators/simple/templates.js';
import { createBuildingWindCases } from '@saoek/engine/loads/buildingWind.js';
import { ROOFING_TYPES } from '@saoek/engine/loads/roofing.js';
import { getSection } from '@saoek/engine/sections/library.js';
import { sumBy, toRadians, toWeight } from '@saoek/engine/utils/numbers.js';
import fc from 'fast-check';
import { generateDecimal } from '../../support/arbitraries';
import { findNonFinitePaths } from '../../support/assertions';
import { testDiagrams, testSteps } from '../../support/calculatorProperties';
import { listReactions } from '../../support/results';
import { simpleInputs } from '../../support/simpleArbitraries';

const results = fc
  .sample(simpleInputs, { seed: 4600, numRuns: 30 })
  .map((inputs) => calculateProject('simple', inputs));

function measureBuilding({ widthBays, lengthBays, overhang, endOverhang, pitch, roofShape, eaveHeight, enclosure }) {
  const [span, buildingLength] = [widthBays, lengthBays].map((bays) => sumBy(bays, Number));
  const isGable = roofShape === 'gable';
  const slope = Math.tan(toRadians(pitch));
  const rise = slope * (isGable ? span / 2 : span);
  return {
    span,
    buildingLength,
    isGable,
    isOpen: enclosure === 'open',
    pitch,
    slope,
    rise,
    eaveHeight,
    meanRoofHeight: eaveHeight + rise / 2,
    roofWidth: span + 2 * overhang,
    roofLength: buildingLength + 2 * endOverhang,
  };
}

/** Sums the reactions of `loadCase`, with moments about the global axes through the origin. */
function sumReactions(result, loadCase) {
  const rows = listReactions(result, loadCase);
  return {
    forceX: sumBy(rows, (row) => row.forceX),
    forceY: sumBy(rows, (row) => row.forceY),
    forceZ: sumBy(rows, (row) => row.forceZ),
    momentX: sumBy(rows, (row) => row.momentX - row.z * row.forceY),
    momentZ: sumBy(rows, (row) => row.momentZ + row.x * row.forceY),
  };
}

function expectBalance(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThan(1e-5 * Math.max(10, Math.abs(expected)));
}

/** Returns the wind force on the roof, from the pressures on its plan strips. */
function sumRoofWind(windCase, { span, slope, isGable, roofLength }, overhang) {
  const { leftRoof, rightRoof, leftWall, rightWall, internal, roofBoundary } = windCase;
  const edges = [-overhang, 0, span / 2, roofBoundary, span, span + overhang].sort((first, second) => first - second);
  const strips = edges.slice(1).map((end, index) => {
    const x = (edges[index] + end) / 2;
    let pressure = (x < roofBoundary ? leftRoof : rightRoof) - internal;
    if (x < 0) pressure = leftRoof - leftWall;
    if (x > span) pressure = rightRoof - rightWall;
    return { load: pressure * (end - edges[index]) * roofLength, slope: isGable && x > span / 2 ? -slope : slope };
  });
  return { x: sumBy(strips, (strip) => strip.load * strip.slope), y: -sumBy(strips, (strip) => strip.load) };
}

/** Returns the wind force on the walls of an enclosed building, or the drag and roof friction of an open one. */
function sumSideWind(windCase, { dragPressure, site }, building, { inputs, groups }) {
  const { span, buildingLength, eaveHeight, rise, isGable } = building;
  const { leftWall, rightWall, frontWall, backWall, internal, source } = windCase;
  const { columns, eavesBeams, rafters, purlins } = inputs.sections;
  const edgeDepth = sumBy([eavesBeams, rafters, purlins], (sectionId) => getSection(sectionId).depth) / 1000;
  const columnArea = (groups[0].length * Math.max(getSection(columns).depth, getSection(columns).width)) / 1000;
  // Cg = 2 and a friction coefficient of 0.04, on both faces of the roof.
  const roofArea = (building.roofWidth * building.roofLength) / Math.cos(toRadians(building.pitch));
  const friction = building.isOpen ? 0.16 * site.pressure * roofArea : 0;
  const getDrag = (signs, edgeLength) =>
    (signs[source] ?? 0) * (dragPressure * (columnArea + edgeDepth * edgeLength) + friction);
  const rightHeight = isGable ? eaveHeight : eaveHeight + rise;
  const wallForceX = ((leftWall - internal) * eaveHeight - (rightWall - internal) * rightHeight) * buildingLength;
  return {
    x: wallForceX + getDrag({ left: 1, right: -1 }, buildingLength),
    z: (frontWall - backWall) * span * (eaveHeight + rise / 2) + getDrag({ front: 1, back: -1 }, span),
  };
}

test('dead reactions balance the roofing and all of the steel', () => {
  for (const result of results) {
    const { roofWidth, roofLength, pitch } = measureBuilding(result.inputs);
    const roofing = (result.inputs.deadLoad * roofWidth * roofLength) / Math.cos(toRadians(pitch));
    expectBalance(sumReactions(result, 'dead').forceY, roofing + toWeight(result.steelMass));
  }
});

test('live reactions balance the load on plan, in force and in moment about both axes', () => {
  for (const result of results) {
    const { roofWidth, roofLength, span, buildingLength } = measureBuilding(result.inputs);
    const load = result.inputs.liveLoad * roofWidth * roofLength;
    const total = sumReactions(result, 'live');
    expectBalance(total.forceY, load);
    expectBalance(total.momentZ, (load * span) / 2);
    expectBalance(total.momentX, (-load * buildingLength) / 2);
  }
});

test('superimposed dead reactions balance the ceiling between the eaves beams', () => {
  for (const result of results) {
    const { span, roofLength } = measureBuilding(result.inputs);
    const load = result.inputs.superimposedDeadLoad * span * roofLength;
    expectBalance(sumReactions(result, 'superimposedDead').forceY, load);
  }
});

test('wind reactions balance the pressures on the roof, the walls and the open frame in every direction', () => {
  for (const result of results) {
    const building = measureBuilding(result.inputs);
    const wind = createBuildingWindCases(result.inputs, building);
    for (const windCase of wind.cases) {
      const roof = sumRoofWind(windCase, building, result.inputs.overhang);
      const sides = sumSideWind(windCase, wind, building, result);
      const total = sumReactions(result, windCase.id);
      expectBalance(total.forceX, -roof.x - sides.x);
      expectBalance(total.forceY, -roof.y);
      expectBalance(total.forceZ, -sides.z);
    }
  }
});

test('the cutting list holds all of the steel, and no bar is cut into more than 6 m', () => {
  for (const { cuttingList, steelMass } of results) {
    const bars = cuttingList.flatMap(({ sectionId, patterns }) =>
      patterns.map(({ cuts, barCount }) => ({ length: sumBy(cuts, Number), barCount, sectionId })),
    );
    const cutMass = sumBy(bars, ({ length, barCount, sectionId }) => length * barCount * getSection(sectionId).mass);
    expect(cutMass / steelMass).toBeCloseTo(1, 2);
    expect(Math.max(...bars.map((bar) => bar.length))).toBeLessThanOrEqual(6 + 1e-9);
  }
});

test('a result holds only finite numbers', () => {
  expect(results.flatMap((result) => findNonFinitePaths(result))).toEqual([]);
});

testSteps('simple', results.slice(0, 12));
testDiagrams('simple', results.slice(0, 8), (members) => [members[0].id, members.at(-1).id]);

test('every valid set of template answers gives valid inputs', () => {
  const answers = fc.record({
    templateId: fc.constantFrom(...TEMPLATE_IDS),
    width: generateDecimal(3, 16),
    length: generateDecimal(3, 30),
    eaveHeight: generateDecimal(2, 8),
    roofing: fc.constantFrom(...Object.keys(ROOFING_TYPES)),
    province: fc.constant('chiang-mai'),
  });
  fc.assert(
    fc.property(answers, (answer) => {
      expect(validateInputs('simple', createTemplateInputs(answer)).issues).toEqual([]);
    }),
    { seed: 4600, numRuns: 300 },
  );
});
