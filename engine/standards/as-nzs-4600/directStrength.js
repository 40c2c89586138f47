// AS/NZS 4600 section 7: the strength curves of the Direct Strength Method, in any consistent units.
//
// `elastic` is `{ yielding, global, local, distortional }`: the first-yield value and the three elastic buckling values
// of the axial force or the moment. `global` is Infinity for a fully braced member.

const LOCAL_CURVE = { name: 'localStrength', limit: 0.776, factor: 0.15, exponent: 0.4 };

const COLUMN = {
  symbols: { yielding: 'N_y', global: 'N_ce', local: ['N_cl', 'N_ol'], distortional: ['N_cd', 'N_od'] },
  distortionalCurve: { name: 'distortionalStrength', limit: 0.561, factor: 0.25, exponent: 0.6 },
  clause: 'AS/NZS 7.2.1',
  unit: 'N',
};

const BEAM = {
  symbols: { yielding: 'M_y', global: 'M_be', local: ['M_bl', 'M_ol'], distortional: ['M_bd', 'M_od'] },
  distortionalCurve: { name: 'distortionalStrength', limit: 0.673, factor: 0.22, exponent: 0.5 },
  clause: 'AS/NZS 7.2.2',
  unit: 'N·mm',
};

export const CAPACITY_FACTORS = { tension: 0.9, compression: 0.85, bending: 0.9, shear: 0.9, notPrequalified: 0.8 };

/** Reduces the `reference` strength for a mode with the elastic buckling value `critical`. */
function applyCurve({ name, limit, factor, exponent }, reference, critical, step) {
  const isStocky = Math.sqrt(reference / critical) <= limit;
  const term = (critical / reference) ** exponent;
  const strength = isStocky ? reference : (1 - factor * term) * term * reference;
  if (step) {
    const [symbol, criticalSymbol, referenceSymbol] = step.symbols;
    const power = `(${criticalSymbol} / ${referenceSymbol})^${exponent}`;
    const expression = isStocky ? referenceSymbol : `(1 - ${factor} * ${power}) * ${power} * ${referenceSymbol}`;
    const values = { [criticalSymbol]: critical, [referenceSymbol]: reference };
    step.steps.add(name, `${symbol} = ${expression}`, values, strength, step.unit, step.clause);
  }
  return strength;
}

function completeStrengths({ symbols, distortionalCurve, clause, unit }, elastic, global, steps) {
  const localStep = steps && { steps, unit, clause: `${clause}.3`, symbols: [...symbols.local, symbols.global] };
  const local = applyCurve(LOCAL_CURVE, global, elastic.local, localStep);
  const distortionalStep = steps && {
    steps,
    unit,
    clause: `${clause}.4`,
    symbols: [...symbols.distortional, symbols.yielding],
  };
  const distortional = applyCurve(distortionalCurve, elastic.yielding, elastic.distortional, distortionalStep);
  let governingClause = `${clause}.2`;
  if (distortional < local) governingClause = `${clause}.4`;
  else if (local < global) governingClause = `${clause}.3`;
  return { global, local, distortional, nominal: Math.min(local, distortional), clause: governingClause };
}

/** Returns the `global`, `local`, `distortional` and least `nominal` strengths in compression, and the `clause`. */
export function getColumnStrengths(elastic, steps) {
  const { yielding: Ny, global: Noc } = elastic;
  const isInelastic = Math.sqrt(Ny / Noc) <= 1.5;
  const Nce = isInelastic ? 0.658 ** (Ny / Noc) * Ny : 0.877 * Noc;
  const formula = isInelastic ? 'N_ce = 0.658^(N_y / N_oc) * N_y' : 'N_ce = 0.877 * N_oc';
  steps?.add('globalStrength', formula, { N_y: Ny, N_oc: Noc }, Nce, 'N', 'AS/NZS 7.2.1.2');
  return completeStrengths(COLUMN, elastic, Nce, steps);
}

function getGlobalMoment(My, Mo) {
  if (Mo < 0.56 * My) return { moment: Mo, formula: 'M_be = M_o' };
  if (Mo > 2.78 * My) return { moment: My, formula: 'M_be = M_y' };
  return {
    moment: (10 / 9) * My * (1 - (10 * My) / (36 * Mo)),
    formula: 'M_be = 10 / 9 * M_y * (1 - 10 * M_y / (36 * M_o))',
  };
}

/** As `getColumnStrengths`, for bending. */
export function getBeamStrengths(elastic, steps) {
  const { moment, formula } = getGlobalMoment(elastic.yielding, elastic.global);
  const values = steps && { M_y: elastic.yielding, M_o: elastic.global };
  steps?.add('globalStrength', formula, values, moment, 'N·mm', 'AS/NZS 7.2.2.2');
  return completeStrengths(BEAM, elastic, moment, steps);
}

/** Returns Ieff / Ig at `serviceMoment`, which takes the place of the yield moment in the strength curves. */
export function getEffectiveInertiaRatio(elastic, serviceMoment) {
  if (serviceMoment === 0) return 1;
  return Math.min(1, getBeamStrengths({ ...elastic, yielding: serviceMoment }).nominal / serviceMoment);
}
