import { sampleForces } from '../analysis/memberForces.js';
import { locateDistance } from '../analysis/subdivision.js';
import { combineDisplacement, combineMemberForces } from '../analysis/superposition.js';
import { createRange, findMaximumBy, MM_PER_M, sumBy } from '../utils/numbers.js';
import { drawAxialDiagram, drawDeflectedShape, drawOrdinateDiagram } from './frameDiagrams.js';
import { drawPlot } from './plot.js';

/** The `combinationId` that selects the envelope of all combinations. */
export const ENVELOPE = 'envelope';

const FORCE_UNITS = { axial: 'kN', shear: 'kN', moment: 'kN·m' };
const PLOT_INTERVAL_COUNT = 12;
const FRAME_INTERVAL_COUNT = 2;

/** Returns the series that bounds `rows`, each of which lists one combination's values at `positions`. */
export function createEnvelope(positions, rows) {
  const upper = [...rows[0]];
  const lower = [...rows[0]];
  for (const row of rows) {
    for (let index = 0; index < row.length; index += 1) {
      if (row[index] > upper[index]) upper[index] = row[index];
      if (row[index] < lower[index]) lower[index] = row[index];
    }
  }
  return { positions, upper, lower };
}

export function createPlotView(name, unit, series) {
  return { name, unit, series, draw: (viewport, cursor) => drawPlot(series, name, viewport, cursor) };
}

function listElementIndices({ members }, memberIndex) {
  return members[memberIndex].elementIndices ?? [memberIndex];
}

function getForceSeries(frame, combinations, elementIndices, intervalCount) {
  const positions = [];
  const [axial, shear, moment] = createRange(3).map(() => ({ positions, upper: [], lower: [] }));
  const series = { axial, shear, moment };
  for (const element of elementIndices) {
    const forceArrays = combinations.map((combination) => combineMemberForces(combination, element));
    const samples = sampleForces(frame.breakpoints[element], forceArrays, intervalCount);
    const offset = positions.at(-1) ?? 0;
    positions.push(...samples.positions.map((position) => offset + position));
    for (const name of Object.keys(series)) {
      const { upper, lower } = createEnvelope(samples.positions, samples[name]);
      series[name].upper.push(...upper);
      series[name].lower.push(...lower);
    }
  }
  return series;
}

/** Returns `intervalCount` + 1 evenly spaced positions along a member, each also located in its element. */
function listEvenPositions({ elements }, elementIndices, intervalCount) {
  const length = sumBy(elementIndices, (element) => elements[element].length);
  return createRange(intervalCount + 1).map((index) => {
    const position = (length * index) / intervalCount;
    const { element, distance } = locateDistance(elements, elementIndices, position);
    return { position, element, fraction: distance / elements[element].length };
  });
}

function sampleDisplacements(frame, combination, locations) {
  return locations.map(({ element, fraction }) => combineDisplacement(frame, combination, element, fraction));
}

function createMemberViews(frame, forceCombinations, deflectionCombinations, elementIndices) {
  const intervalCount = Math.ceil(PLOT_INTERVAL_COUNT / elementIndices.length);
  const series = getForceSeries(frame, forceCombinations, elementIndices, intervalCount);
  const { cos, sin } = frame.elements[elementIndices[0]];
  const locations = listEvenPositions(frame, elementIndices, PLOT_INTERVAL_COUNT);
  const positions = locations.map((location) => location.position);
  const deflections = deflectionCombinations.map((combination) =>
    sampleDisplacements(frame, combination, locations).map(({ x, y }) => (cos * y - sin * x) * MM_PER_M),
  );
  return [
    ...Object.entries(FORCE_UNITS).map(([name, unit]) => createPlotView(name, unit, series[name])),
    createPlotView('deflection', 'mm', createEnvelope(positions, deflections)),
  ];
}

function findLargestNodeDisplacement({ solutions, factors }) {
  let largest = 0;
  for (let index = 1; index < solutions[0].displacements.length; index += 3) {
    let displacement = 0;
    for (let term = 0; term < solutions.length; term += 1)
      displacement += factors[term] * solutions[term].displacements[index];
    largest = Math.max(largest, Math.abs(displacement));
  }
  return largest;
}

function createFrameViews(outline, frame, forceCombinations, deflectionCombinations) {
  const series = outline.members.map((_, index) =>
    getForceSeries(frame, forceCombinations, listElementIndices(outline, index), FRAME_INTERVAL_COUNT),
  );
  const selectSeries = (name) => series.map((memberSeries) => memberSeries[name]);
  const deflectionCombination = findMaximumBy(deflectionCombinations, findLargestNodeDisplacement);
  const shapes = outline.members.map((_, index) =>
    sampleDisplacements(frame, deflectionCombination, listEvenPositions(frame, listElementIndices(outline, index), 4)),
  );
  // The axial force varies along a member of several elements, so one label cannot show it.
  const drawAxial = outline.members[0].elementIndices
    ? (viewport) => drawOrdinateDiagram(outline, selectSeries('axial'), 'axial', viewport)
    : (viewport) => drawAxialDiagram(outline, selectSeries('axial'), viewport);
  return [
    { name: 'axial', unit: 'kN', draw: drawAxial },
    ...['shear', 'moment'].map((name) => ({
      name,
      unit: FORCE_UNITS[name],
      draw: (viewport) => drawOrdinateDiagram(outline, selectSeries(name), name, viewport),
    })),
    {
      name: 'deflection',
      unit: 'mm',
      caption: deflectionCombination.id,
      draw: (viewport) => drawDeflectedShape(outline, shapes, viewport),
    },
  ];
}

/**
 * Returns the diagram part of an explanation for a linear frame with bound combinations. `getViews` gives the views of
 * one member, or of the whole frame when `memberId` is null. An envelope of deflections covers service loads only.
 */
export function createForceViews({ outline, frame, strengthCombinations, serviceCombinations }) {
  const combinations = [...strengthCombinations, ...serviceCombinations];
  return {
    combinationIds: combinations.map((combination) => combination.id),
    getViews({ memberId = null, combinationId = ENVELOPE }) {
      const selected = combinations.filter((combination) => combination.id === combinationId);
      const forceCombinations = combinationId === ENVELOPE ? strengthCombinations : selected;
      const deflectionCombinations = combinationId === ENVELOPE ? serviceCombinations : selected;
      if (memberId === null) return createFrameViews(outline, frame, forceCombinations, deflectionCombinations);
      const memberIndex = outline.members.findIndex((member) => member.id === memberId);
      return createMemberViews(
        frame,
        forceCombinations,
        deflectionCombinations,
        listElementIndices(outline, memberIndex),
      );
    },
  };
}
