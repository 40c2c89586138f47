// The load cases of one frame, in kN and m. Purlins and girts are close enough to act as distributed loads.
import { createUniformLoad } from '../../analysis/frameModel.js';
import { getPlateProperties, interpolatePlates } from '../../analysis/taperedSection.js';
import { listSpanPatterns } from '../../loads/spanPatterns.js';
import { createWindCases, getNetRoofPressure, selectWindCases } from '../../loads/windCases.js';
import { getSection, STEEL_DENSITY } from '../../sections/library.js';
import { toWeight } from '../../utils/numbers.js';

export const SUPPORT_IDS = ['A', 'B', 'C', 'D', 'E'];

/** Returns the dead load of the roofing and purlins in kN per m of rafter. */
export function getRoofDeadLoad({ deadLoad, sections, baySpacing }, { rafter }) {
  const purlinMass = getSection(sections.purlins).mass;
  return (deadLoad + (toWeight(purlinMass) * rafter.outerBraces.length) / rafter.length) * baySpacing;
}

/** Builds a load case from the uniform intensity `getIntensity(member, startX, endX)` on each element. */
function createLoadCase(id, { nodes, members }, direction, getIntensity) {
  const memberLoads = [];
  members.forEach((member, index) => {
    const intensity = getIntensity(member, nodes[member.startNode].x, nodes[member.endNode].x);
    if (intensity !== 0) memberLoads.push(createUniformLoad(index, direction, intensity));
  });
  return { id, nodalLoads: [], memberLoads };
}

function createDeadCase(inputs, geometry, model) {
  const cladding = {
    rafter: getRoofDeadLoad(inputs, geometry),
    column: inputs.wallDeadLoad * inputs.baySpacing,
    interiorColumn: 0,
  };
  return createLoadCase('dead', model, 'globalY', ({ kind, taperedSection }) => {
    const { area } = getPlateProperties(interpolatePlates(taperedSection, 0.5));
    return -toWeight(area * STEEL_DENSITY) - cladding[kind];
  });
}

/** Maps each live load case to a test of whether it loads a plan position. */
function listLivePatterns({ span, interiorColumnCount }) {
  const patterns = { live: () => true, liveLeft: (x) => x < span / 2, liveRight: (x) => x > span / 2 };
  // The halves of a frame with one interior column are already its spans.
  if (interiorColumnCount < 2) return patterns;
  const spanWidth = span / (interiorColumnCount + 1);
  for (const { id, spanIndices } of listSpanPatterns(SUPPORT_IDS.slice(1, interiorColumnCount + 1))) {
    patterns[id] = (x) => spanIndices.includes(Math.floor(x / spanWidth));
  }
  return patterns;
}

function createWindCase(windCase, { span, baySpacing }, model) {
  return createLoadCase(windCase.id, model, 'localY', ({ kind, isMirrored }, startX, endX) => {
    if (kind === 'interiorColumn') return 0;
    if (kind === 'rafter') return -baySpacing * getNetRoofPressure(windCase, span, startX, endX);
    return -baySpacing * ((isMirrored ? windCase.rightWall : windCase.leftWall) - windCase.internal);
  });
}

/** Returns the `loadCases`, the ids of the `liveCases` and the `wind`. The `notional` case is 1 kN at the knees. */
export function createPebLoadCases(inputs, geometry, { model, kneeNodes }, selectedWindCaseIds) {
  const createPlanCase = (id, pressure, isLoaded) =>
    createLoadCase(id, model, 'globalY', ({ kind }, startX, endX) =>
      kind === 'rafter' && isLoaded((startX + endX) / 2)
        ? -pressure * inputs.baySpacing * geometry.rafter.direction.x
        : 0,
    );
  const livePatterns = listLivePatterns(inputs);
  const wind = selectWindCases(createWindCases(inputs, geometry.building), selectedWindCaseIds);
  const loadCases = [
    createDeadCase(inputs, geometry, model),
    createPlanCase('superimposedDead', inputs.superimposedDeadLoad, livePatterns.live),
    ...Object.entries(livePatterns).map(([id, isLoaded]) => createPlanCase(id, inputs.liveLoad, isLoaded)),
    ...wind.cases.map((windCase) => createWindCase(windCase, inputs, model)),
    { id: 'notional', nodalLoads: kneeNodes.map((node) => ({ node, forceX: 0.5 })), memberLoads: [] },
  ];
  return { loadCases, liveCases: Object.keys(livePatterns), wind };
}

/** The ceiling and the services hang from the purlins. */
export function createPebPurlinLayout({ baySpacing, superimposedDeadLoad, ceiling }, { building, rafter }) {
  return {
    building,
    span: baySpacing,
    spacing: rafter.spacing,
    endOverhang: 0,
    hangingLoad: superimposedDeadLoad,
    ceiling,
    lineCount: 2 * rafter.outerBraces.length,
    slopeLength: 2 * rafter.length,
  };
}
