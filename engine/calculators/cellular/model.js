// Builds and analyses the beam of a set of inputs, in N and mm.
//
// A design method supplies its `moduli`, its `loadFactors`, the inertia for deflection, the distance from the centre of
// an opening at which it takes the actions, and the rules (checkRules.js) of each kind of part.
import { THAI_FACTORS } from '../../loads/combinations.js';
import { getMaterial } from '../../sections/grades.js';
import { STEEL_DENSITY } from '../../sections/library.js';
import { MM_PER_M, N_PER_KN, toWeight } from '../../utils/numbers.js';
import { analyzeBeam } from './analysis.js';
import { dg31Method } from './dg31Method.js';
import { createBeam, createLayout } from './layout.js';
import { p355Method } from './p355Method.js';

const METHODS = { dg31: dg31Method, p355: p355Method };

/** Converts a steel volume in mm³ to kg. */
export function toSteelMass(volume) {
  return (volume * STEEL_DENSITY) / MM_PER_M ** 3;
}

function getBeamMass({ parent, depth, openingArea }, { span, openingCount }) {
  const solidArea = parent.A + (depth - parent.d) * parent.tw;
  return toSteelMass(solidArea * span - openingCount * openingArea * parent.tw);
}

export function createModel(inputs) {
  const method = METHODS[inputs.method];
  const beam = createBeam(inputs);
  const layout = createLayout(inputs, beam);
  const material = { ...getMaterial(inputs.steelGrade, beam.parent), ...method.moduli };
  const mass = getBeamMass(beam, layout);
  const inertia = method.getInertia(beam, layout);
  const loadFactors = [method.loadFactors];
  if (inputs.includeRegulationFactors) loadFactors.push({ rows: THAI_FACTORS, clause: 'MR 7' });
  // A line load has the same value in kN/m and in N/mm.
  const loading = {
    span: layout.span,
    flexuralRigidity: material.E * inertia,
    deadLoad: inputs.deadLoad + toWeight(mass) / inputs.span,
    liveLoad: inputs.liveLoad,
    pointLoads: inputs.pointLoads.map(({ position, deadLoad, liveLoad }) => ({
      position: position * MM_PER_M,
      deadLoad: deadLoad * N_PER_KN,
      liveLoad: liveLoad * N_PER_KN,
    })),
  };
  const analysis = analyzeBeam(
    loading,
    loadFactors.flatMap(({ rows }) => rows),
  );
  return { inputs, method, beam, layout, material, mass, inertia, loadFactors, loading, analysis };
}
