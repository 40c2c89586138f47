// The purlin design that the truss, the portal frame and the simple structure share.
//
// `layout` is `{ building, span, spacing, endOverhang, hangingLoad, ceiling }`: the `building` of loads/windCases.js,
// the largest purlin span and spacing and the cantilever beyond a gable in m, the superimposed dead load in kPa that
// hangs from the purlins, and the ceiling type that limits their deflection.
import { createUniformLoad, getFrameProperties } from '../../analysis/frameModel.js';
import { listMemberDemands } from '../../analysis/superposition.js';
import { getCladdingPressures, getEdgeZoneWidth } from '../../loads/claddingWind.js';
import { createStrengthCombinations } from '../../loads/combinations.js';
import { createServiceCombinations } from '../../loads/serviceCombinations.js';
import { getWindSite } from '../../loads/windSite.js';
import { selectSection } from '../../sections/selection.js';
import { BEARING_LENGTH } from '../../standards/memberChecks.js';
import { MM_PER_M, NMM_PER_KNM, sumBy, toRadians, toWeight } from '../../utils/numbers.js';
import { CANTILEVER_LENGTH_FACTOR, listRoofDeflections, solvePlane } from '../analyzedMember.js';

const WIND_CASES = [{ id: 'W(down)' }, { id: 'W(up)' }];

// The end span of a purlin lies in `zone`, except for the width of an edge strip at the gable, which is in `endZone`.
const EDGE_PURLIN = { id: 'P1', zone: 'edge', endZone: 'corner' };
const INTERIOR_PURLIN = { id: 'P2', zone: 'interior', endZone: 'edge' };
const CANTILEVER_ID = 'P3';

/** Returns the line loads on one purlin in kN/m: vertical for gravity, and normal to the roof for wind. */
export function getPurlinLoads(inputs, { building, span, spacing: a, endOverhang, hangingLoad }, steps) {
  const site = getWindSite(inputs, building.meanRoofHeight);
  const roof = {
    ...building,
    tributaryArea: span * a,
    openings: inputs.openings,
    hasOverhang: inputs.overhang > 0 || endOverhang > 0,
  };
  const cosθ = Math.cos(toRadians(building.pitch));
  const selfWeight = toWeight(selectSection(inputs, inputs.sections.purlins).section.mass);
  const gravity = {
    dead: inputs.deadLoad * a + selfWeight,
    superimposedDead: hangingLoad * a * cosθ,
    live: inputs.liveLoad * a * cosθ,
  };
  if (steps) {
    const deadValues = { w_D: inputs.deadLoad, a, g_p: selfWeight };
    steps.add('purlinDeadLineLoad', 'q_D = w_D * a + g_p', deadValues, gravity.dead, 'kN/m', 'AISC B3');
    const liveValues = { w_L: inputs.liveLoad, a, cosθ };
    steps.add('purlinLiveLineLoad', 'q_L = w_L * a * cosθ', liveValues, gravity.live, 'kN/m', 'MR 11');
    steps.add('tributaryArea', 'A = L * a', { L: span, a }, roof.tributaryArea, 'm²', 'DPT C-5');
  }
  const edgeWidth = getEdgeZoneWidth(building, steps);
  const pressures = Object.entries(getCladdingPressures(roof, site.pressure, steps));
  const wind = Object.fromEntries(pressures.map(([zone, pressure]) => [zone, pressure * a]));
  return { site, gravity, wind, edgeWidth };
}

/** Member 0 is the span. With `cantileverLength`, member 1 continues it beyond the gable. */
function solvePurlin({ section, span, loads, cosPitch, combinations }, { id, zone, endZone }, cantileverLength) {
  const nodeXs = cantileverLength > 0 ? [0, span, span + cantileverLength] : [0, span];
  const members = nodeXs.slice(1).map((_, index) => ({
    id: index === 0 ? id : CANTILEVER_ID,
    startNode: index,
    endNode: index + 1,
    ...getFrameProperties(section),
  }));
  const createCase = (caseId, downwardLoad) => ({
    id: caseId,
    nodalLoads: [],
    memberLoads: members.map((_, member) => createUniformLoad(member, 'globalY', -downwardLoad)),
  });
  const upliftCase = createCase('W(up)', loads.wind[zone]);
  const extraUplift = loads.wind[zone] - loads.wind[endZone];
  upliftCase.memberLoads.push(createUniformLoad(0, 'globalY', extraUplift, Math.max(0, 1 - loads.edgeWidth / span)));
  if (cantileverLength > 0) upliftCase.memberLoads.push(createUniformLoad(1, 'globalY', extraUplift));
  const loadCases = [
    ...Object.entries(loads.gravity).map(([caseId, load]) => createCase(caseId, load * cosPitch)),
    createCase('W(down)', loads.wind.positive),
    upliftCase,
  ];
  const supports = [
    { node: 0, fixedX: true, fixedY: true },
    { node: 1, fixedY: true },
  ];
  return solvePlane({ nodes: nodeXs.map((x) => ({ x, y: 0 })), members, supports }, loadCases, combinations);
}

/** Returns the analysed members (analyzedMember.js): the edge and the interior purlin, and any gable cantilever. */
export function analyzePurlins(inputs, layout) {
  const { building, span, endOverhang, ceiling } = layout;
  const { section, material } = selectSection(inputs, inputs.sections.purlins);
  const loads = getPurlinLoads(inputs, layout);
  const windCaseIds = WIND_CASES.map((windCase) => windCase.id);
  const combinations = {
    strength: createStrengthCombinations(inputs.combinationSet, windCaseIds),
    service: createServiceCombinations({ site: loads.site, cases: WIND_CASES }),
  };
  const pitch = toRadians(building.pitch);
  const purlin = { section, span, loads, cosPitch: Math.cos(pitch), combinations };
  const downslopeLoads = combinations.strength.map(
    ({ terms }) => Math.sin(pitch) * sumBy(terms, ({ loadCase, factor }) => factor * (loads.gravity[loadCase] ?? 0)),
  );
  const bridgingLength = span / (inputs.sagRodCount + 1);

  function describePurlin(plane, memberIndex) {
    const isCantilever = memberIndex === 1;
    const unbracedLength = Math.max(bridgingLength, isCantilever ? CANTILEVER_LENGTH_FACTOR * endOverhang : 0);
    const minorMomentPerLoad = isCantilever ? endOverhang ** 2 / 2 : bridgingLength ** 2 / 8;
    const demands = listMemberDemands(plane.frame, plane.strength, memberIndex);
    demands.forEach((demand, index) => {
      demand.minorMoment = downslopeLoads[index] * minorMomentPerLoad * NMM_PER_KNM;
    });
    const member = {
      id: plane.model.members[memberIndex].id,
      groupId: 'purlins',
      section,
      material,
      lengthX: Math.max(span, unbracedLength) * MM_PER_M,
      lengthY: unbracedLength * MM_PER_M,
      lengthZ: unbracedLength * MM_PER_M,
      saggingLength: unbracedLength * MM_PER_M,
      hoggingLength: unbracedLength * MM_PER_M,
      bearingLength: BEARING_LENGTH,
      hasPointLoads: isCantilever,
    };
    const deflections = listRoofDeflections(plane, memberIndex, ceiling, isCantilever ? 1 : null);
    return { member, demands, deflections, plane, memberIndex };
  }

  // The spans are checked without the cantilever, which would relieve them.
  const spans = [EDGE_PURLIN, INTERIOR_PURLIN].map((zones) => describePurlin(solvePurlin(purlin, zones, 0), 0));
  return endOverhang > 0 ? [...spans, describePurlin(solvePurlin(purlin, EDGE_PURLIN, endOverhang), 1)] : spans;
}
