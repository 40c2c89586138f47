// Designs one footing: the thinnest section, in steps of 50 mm, whose plan and bars pass.
import { getCompressionLength } from '../../standards/aci-318-19/development.js';
import { MM_PER_M, roundUp } from '../../utils/numbers.js';
import { CAP_CHECKS } from './capChecks.js';
import { CONCRETE_CHECKS, getMinimumEffectiveDepth } from './concreteChecks.js';
import { COLUMN_CHECKS, designDowels } from './dowels.js';
import { AXES } from './grid.js';
import { getProfile, transferLoad } from './loads.js';
import { BAR_DIAMETERS, getMaterials } from './materials.js';
import { createEnvelope, evaluateChecks, getLargestRatio } from './outcomes.js';
import { getTieBeamMoments } from './pileChecks.js';
import { POSITION_ERROR } from './pileGroup.js';
import { createPileStatics } from './pileStatics.js';
import { sizePilePlan, sizeSpreadPlan, toMetres } from './planSizing.js';
import { designMat, getMatLocks } from './reinforcement.js';
import { createSpreadStatics } from './spreadStatics.js';

const THICKNESS_STEP = 50;
const MAXIMUM_THICKNESS = 2000;
// A cap that passes at no thickness is tried again with these additions to its edge distance, in mm.
const EXTRA_EDGES = [100, 200, 400];
const BAR_CLEARANCE_ABOVE_PILE = 25;
const ROUND_PILE_TYPES = ['spun', 'bored'];
const SHEAR_CHECK_NAMES = ['punchingShear', 'oneWayShear', 'pilePunching', 'faceShear'];
const CAP_CONCRETE_CHECKS = [...CAP_CHECKS, ...CONCRETE_CHECKS];

// Without equilibrium there are no internal forces. The bars are then nominal, and this check fails.
const UNLOADED_STATICS = {
  getMoments: createEnvelope,
  getShears: createEnvelope,
  getPunchingShears: () => [],
};
const EQUILIBRIUM_CHECK = {
  checkName: 'equilibrium',
  clause: 'MR 7',
  unit: '',
  evaluate: () => ({ demand: Infinity, capacity: 1, cause: 'noEquilibrium' }),
};

export function isRoundPile(pileType) {
  return ROUND_PILE_TYPES.includes(pileType);
}

/** Returns how far the pile heads enter the cap, in mm (foundation regulation, clause 22). */
export function getPileEmbedment(pileCount) {
  return pileCount === 1 ? 150 : 75;
}

function getBottomCover(cover, pileCount) {
  return pileCount ? Math.max(cover, getPileEmbedment(pileCount) + BAR_CLEARANCE_ABOVE_PILE) : cover;
}

/** Returns the axis of the larger moment at the underside; without moment, that of the longer column side. */
function selectLongAxis(inputs, column, { service }) {
  const momentX = Math.max(...service.map((load) => Math.abs(load.momentX + load.shearX * inputs.depth)));
  const momentY = Math.max(...service.map((load) => Math.abs(load.momentY + load.shearY * inputs.depth)));
  if (momentX !== momentY) return momentX > momentY ? 'x' : 'y';
  return column.x >= column.y ? 'x' : 'y';
}

function transferLoads(groundLoads, profile) {
  const service = groundLoads.service.map((load) => transferLoad(load, profile));
  const strength = groundLoads.strength.map((load) => transferLoad(load, profile));
  return { service, strength, stability: [...service, ...strength.filter((load) => load.deadFactor < 1)] };
}

/** Returns the concrete of a footing in mm, with its factored `loads`, `statics` and face `moments`. */
function createSlab({ inputs, footing, column, loads }, plan, thickness) {
  const { size, group } = plan.subject;
  const geometry = { size, column: toMetres(column) };
  const pileSize = inputs.pileSize / MM_PER_M;
  const statics = group
    ? createPileStatics({ ...geometry, group, pileSize, positionError: POSITION_ERROR }, loads.strength)
    : createSpreadStatics(geometry, loads.strength);
  // A round pile punches like the square of equal area.
  const pileSide = inputs.pileSize * (isRoundPile(inputs.pileType) ? Math.sqrt(Math.PI) / 2 : 1);
  const { getMoments } = statics ?? UNLOADED_STATICS;
  return {
    size: plan.size,
    column,
    thickness,
    isThicknessLocked: footing.locks.thickness !== undefined,
    cover: inputs.cover,
    bottomCover: getBottomCover(inputs.cover, plan.pileLayout?.count),
    materials: getMaterials(inputs),
    cap: group ? { size, group, pileSide } : null,
    loads: loads.strength,
    hasEquilibrium: statics !== null,
    statics: statics ?? UNLOADED_STATICS,
    moments: { x: getMoments('x'), y: getMoments('y') },
  };
}

/** A single pile takes a closed cage. Any other footing takes top bars that are locked or in tension. */
function needsTopMat({ moments, cap }, locks) {
  const isLocked = Object.values(getMatLocks(locks, 'top')).some(Boolean);
  return isLocked || cap?.group.piles.length === 1 || AXES.some((axis) => moments[axis].top.value > 0);
}

function selectConcreteChecks(slab) {
  if (!slab.hasEquilibrium) return [EQUILIBRIUM_CHECK];
  return slab.cap ? CAP_CONCRETE_CHECKS : CONCRETE_CHECKS;
}

function designAtThickness(basis, thickness, previousPlan) {
  const { inputs, footing, column } = basis;
  const profile = getProfile(inputs, column, thickness);
  const trial = { ...basis, profile, loads: transferLoads(basis.groundLoads, profile) };
  const plan = footing.type === 'pile' ? sizePilePlan(trial) : sizeSpreadPlan(trial, previousPlan);
  const slab = createSlab(trial, plan, thickness);
  const bottomMat = designMat(slab, 'bottom', footing.locks);
  const topMat = needsTopMat(slab, footing.locks) ? designMat(slab, 'top', footing.locks) : null;
  const layers = [...bottomMat.layers, ...(topMat?.layers ?? [])];
  const concrete = { slab, bottomMat, topMat, layers, dowels: designDowels(slab, footing.locks) };
  const evaluations = evaluateChecks(selectConcreteChecks(slab), concrete);
  return { plan, profile, concrete, evaluations, ratio: getLargestRatio(evaluations) };
}

/** Returns the thickness that the least effective depth and the smallest dowels need. */
function getStartingThickness(inputs, footing) {
  const isPileCap = footing.type === 'pile';
  const db = BAR_DIAMETERS[0];
  const depth = Math.max(
    getMinimumEffectiveDepth(isPileCap) + 1.5 * db,
    getCompressionLength({ db, ...getMaterials(inputs) }) + 2 * db,
  );
  return roundUp(getBottomCover(inputs.cover, isPileCap ? 2 : 0) + depth, THICKNESS_STEP);
}

/** Shear ratios fall no faster than the cube of the depth, so the thicknesses below this one need no trial. */
function getNextThickness({ concrete, evaluations }) {
  const { thickness, bottomCover } = concrete.slab;
  const ratio = getLargestRatio(
    evaluations.filter(({ definition }) => SHEAR_CHECK_NAMES.includes(definition.checkName)),
  );
  const growth = (thickness - bottomCover) * (Math.cbrt(ratio) - 1);
  return thickness + Math.max(THICKNESS_STEP, Math.floor(growth / THICKNESS_STEP) * THICKNESS_STEP);
}

function searchThickness(basis) {
  const lockedThickness = basis.footing.locks.thickness;
  let trial = designAtThickness(basis, lockedThickness ?? getStartingThickness(basis.inputs, basis.footing));
  let best = trial;
  while (!lockedThickness && trial.ratio > 1 && trial.concrete.slab.hasEquilibrium) {
    const thickness = getNextThickness(trial);
    if (thickness > MAXIMUM_THICKNESS) break;
    trial = designAtThickness(basis, thickness, trial.plan);
    if (trial.ratio < best.ratio) best = trial;
  }
  return best;
}

function searchDesign(basis) {
  let best = searchThickness({ ...basis, extraEdge: 0 });
  for (const extraEdge of basis.footing.type === 'pile' ? EXTRA_EDGES : []) {
    if (best.ratio <= 1) break;
    const trial = searchThickness({ ...basis, extraEdge });
    if (trial.ratio <= 1) best = trial;
  }
  return best;
}

function describeMat(mat) {
  if (!mat) return null;
  const [x, y] = mat.layers;
  return { diameter: mat.diameter, countX: x.count, countY: y.count, isHookedX: x.isHooked, isHookedY: y.isHooked };
}

/**
 * Returns the `details` that are built, in mm, the `tieBeamMoments` of a cap in kN·m, and the `evaluations` of every
 * check that applies. When no design passes, it returns the one closest to passing.
 */
export function designFooting(inputs, footing, groundLoads) {
  const column = { x: footing.columnSizeX, y: footing.columnSizeY };
  const longAxis = footing.locks.longAxis ?? selectLongAxis(inputs, column, groundLoads);
  const { plan, profile, concrete, evaluations } = searchDesign({ inputs, footing, column, longAxis, groundLoads });
  return {
    details: {
      sizeX: plan.size.x,
      sizeY: plan.size.y,
      thickness: concrete.slab.thickness,
      baseDepth: Math.round(profile.baseDepth * MM_PER_M),
      bottomCover: concrete.slab.bottomCover,
      columnSizeX: column.x,
      columnSizeY: column.y,
      piles: plan.pileLayout ?? null,
      bottomBars: describeMat(concrete.bottomMat),
      topBars: describeMat(concrete.topMat),
      dowels: { diameter: concrete.dowels.diameter, count: concrete.dowels.count },
    },
    tieBeamMoments: plan.pileLayout ? getTieBeamMoments(plan.subject) : { x: 0, y: 0 },
    evaluations: [
      ...evaluateChecks(plan.checks, plan.subject),
      ...evaluations,
      ...evaluateChecks(COLUMN_CHECKS, concrete),
    ],
  };
}
