// Lists the parts of the beam that are checked, each with its rules and its actions under every combination.
import { findForceExtremes } from '../../analysis/memberForces.js';
import { MM_PER_M, sumBy } from '../../utils/numbers.js';
import { DEFLECTION_CHECK_NAMES } from '../roofDeflection.js';
import { envelopeActions, findPeakDeflection, listPostActions, listSectionActions } from './analysis.js';
import { defineRule } from './checkRules.js';
import { listSideswayRules } from './dg31Method.js';
import { BEAM_DEFLECTION_LIMITS } from './inputs.js';

// Cb of a uniformly loaded simple span, 1.14, divided by 1.4 for a load on a top flange that is free to sway.
const TOP_FLANGE_LOAD_FACTOR = 0.8;

/** Returns `{ unbracedLength, momentGradientFactor }`. The brace positions are unknown, so no gradient is credited. */
export function describeBracing({ span, bracingSpacing }) {
  return {
    unbracedLength: Math.min(span, bracingSpacing) * MM_PER_M,
    momentGradientFactor: bracingSpacing > span / 2 ? TOP_FLANGE_LOAD_FACTOR : 1,
  };
}

function listOpenings({ method, beam, material, layout, analysis }, stationActions) {
  const rules = method.listOpeningRules(beam, material);
  const offset = method.getEdgeOffset(beam);
  return layout.openings.flatMap(({ id, center, isFilled }, index) => {
    if (isFilled) return [];
    const actions =
      offset === 0
        ? stationActions[index + 1]
        : envelopeActions(listSectionActions(analysis, center - offset), listSectionActions(analysis, center + offset));
    return { id, groupId: 'openings', rules, actions };
  });
}

/** An end post is at least as wide as an inner post, and is checked for buckling as an inner post under its shear. */
function listPosts({ method, beam, material, layout }, stationActions, shearRule) {
  const { stations } = layout;
  const listRules = (width, length) => [...method.listPostRules(beam, material, { width, length }), shearRule];
  const innerRules = listRules(beam.postWidth, beam.spacing);
  const endRules = listRules(layout.endPostWidth, stations[1]);
  return layout.posts.flatMap(({ id, isEnd, isSolid }, index) => {
    if (isSolid) return [];
    const length = stations[index + 1] - stations[index];
    const actions = listPostActions(stationActions[index], stationActions[index + 1], length);
    return { id, groupId: 'posts', rules: isEnd ? endRules : innerRules, actions };
  });
}

function createWholeBeam({ inputs, method, beam, material, analysis }, shearRule) {
  const rules = [method.defineFlexureRule(beam, material), shearRule];
  if (inputs.bracing === 'intervals') {
    rules.push(method.defineLateralBucklingRule(beam, material, describeBracing(inputs)));
  }
  const actions = analysis.strengthCombinations.map(({ id, forces }) => {
    const { maximumMoment, maximumShear } = findForceExtremes(analysis.breakpoints, forces);
    return { combination: id, moment: maximumMoment, shear: maximumShear };
  });
  return { id: 'span', groupId: 'beam', rules, actions };
}

function listSupports({ inputs, method, beam, material }, stationActions) {
  if (inputs.endSupport !== 'seated') return [];
  const rules = method.listBearingRules(beam, material, { length: inputs.bearingLength, isAtEnd: true });
  return Object.entries({ A: stationActions[0], B: stationActions.at(-1) }).map(([id, actions]) => ({
    id,
    groupId: 'bearings',
    rules,
    actions: actions.map(({ combination, shear }) => ({ combination, force: shear })),
  }));
}

/** Point loads less than one beam depth apart act on the same length of web, so each is checked with their sum. */
function listPointLoads({ inputs, method, beam, material, loading, analysis }) {
  return loading.pointLoads.map(({ position }, loadIndex) => {
    const nearIndices = [...loading.pointLoads.keys()].filter(
      (index) => Math.abs(loading.pointLoads[index].position - position) < beam.depth,
    );
    const actions = listSectionActions(analysis, position).map(({ combination, moment }, combinationIndex) => {
      const { pointForces } = analysis.strengthCombinations[combinationIndex];
      return { combination, moment, force: sumBy(nearIndices, (index) => pointForces[index]) };
    });
    const rules = method.listBearingRules(beam, material, { length: inputs.bearingLength, isAtEnd: false });
    if (!inputs.isBracedAtPointLoads) {
      // EN 1993-1-5 has no sidesway rule, so both methods use that of AISC 360.
      const largestMoment = Math.max(...actions.map(({ moment }) => moment));
      rules.push(...listSideswayRules(beam, material, loading.span, largestMoment));
    }
    return { id: `P${loadIndex + 1}`, groupId: 'bearings', rules, actions };
  });
}

function listDeflections({ inputs, method, beam, layout, analysis }) {
  return Object.entries(analysis.serviceCombinations).map(([load, combination]) => {
    const n = BEAM_DEFLECTION_LIMITS[inputs.deflectionLimit][load];
    const rule = defineRule({
      checkName: DEFLECTION_CHECK_NAMES[load],
      clause: 'MN 8',
      unit: 'mm',
      ratio: 'δ / δ_max',
      getDemand({ deflection }, steps) {
        if (steps) method.getInertia(beam, layout, steps);
        steps?.add('deflection', 'δ', {}, deflection, 'mm', 'MN 8');
        return deflection;
      },
      getCapacity(steps) {
        steps?.add('deflectionLimit', 'δ_max = L / n', { L: layout.span, n }, layout.span / n, 'mm', 'MN 8');
        return layout.span / n;
      },
    });
    const actions = [{ combination: combination.id, deflection: findPeakDeflection(analysis, combination) }];
    return { id: 'span', groupId: 'deflection', rules: [rule], actions };
  });
}

export function listParts(model) {
  const { method, beam, material, layout, analysis } = model;
  const stationActions = layout.stations.map((position) => listSectionActions(analysis, position));
  const shearRule = method.defineGrossShearRule(beam, material);
  return [
    ...listOpenings(model, stationActions),
    ...listPosts(model, stationActions, shearRule),
    createWholeBeam(model, shearRule),
    ...listSupports(model, stationActions),
    ...listPointLoads(model),
    ...listDeflections(model),
  ];
}
